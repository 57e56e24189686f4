/** Screen readers name a piece and its space by the same `number`. */
export function createJigsawLabels(number) {
  return {
    piece: { zhHant: `第 ${number} 塊砌圖`, en: `Piece ${number}` },
    space: { zhHant: `第 ${number} 格`, en: `Space ${number}` },
  };
}
