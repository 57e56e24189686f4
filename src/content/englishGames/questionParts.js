export function createSoundItem(ipa) {
  return { type: 'sound', id: ipa };
}

/** Returns the caption that names the English `text` when its audio is missing. */
export function createFallbackPrompt(zhHantVerb, englishVerb, text) {
  return { zhHant: `${zhHantVerb} ${text}`, en: `${englishVerb} “${text}”` };
}
