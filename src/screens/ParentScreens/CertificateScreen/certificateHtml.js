import { getInterfaceFont } from '../../../components/shared/AppText';
import {
  PAGE_VIEW_BOX,
  formatDocument,
  formatIllustration,
  formatText,
} from '../../../services/DocumentService/documentHtml';

const BASELINE_OFFSET_EM = 0.36;

function formatFrame({ x, y, width, height, radius, thickness, color }) {
  // An SVG stroke straddles its path, while the frame's box is its outer edge.
  const inset = thickness / 2;
  return `<rect x="${x + inset}" y="${y + inset}" width="${width - thickness}" height="${height - thickness}" rx="${radius - inset}" fill="none" stroke="${color}" stroke-width="${thickness}"/>`;
}

/** Returns the printable page of a result of layOutCertificate. */
export function formatCertificateHtml(
  { title, frame, pictures, lines },
  language,
) {
  const texts = lines.map(line => ({
    ...line,
    x: PAGE_VIEW_BOX.width / 2,
    y: line.y + line.size * BASELINE_OFFSET_EM,
    fontFamily: getInterfaceFont(line.text, true),
  }));
  const elements = [
    ...pictures.map(formatIllustration),
    formatFrame(frame),
    ...texts.map(formatText),
  ];
  return formatDocument({
    title,
    language,
    fontFamilies: texts.map(({ fontFamily }) => fontFamily),
    pages: [elements.join('')],
  });
}
