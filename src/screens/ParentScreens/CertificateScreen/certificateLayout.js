import dayjs from 'dayjs';
import sumBy from 'lodash/sumBy';
import { COLORS, PALETTE } from '../../../config/theme';

/* The certificate in the units of PAGE_VIEW_BOX. The preview and the PDF both draw it. */

const NICKNAME_SIZE = 60;
const NICKNAME_WIDTH = 480;
const NARROW_CHARACTER = /[ -/0-9a-ln-vx-z]/;
const NARROW_WIDTH_EM = 0.62;

const BORDER = { color: PALETTE.violet500, thickness: 6, radius: 30 };
const FRAME = { x: 21, y: 21, width: 553, height: 798, ...BORDER };

/** Returns a font size at which `nickname` fits on one line. Other characters count as 1 em. */
function getNicknameSize(nickname) {
  const widthEm = sumBy(Array.from(nickname), character =>
    NARROW_CHARACTER.test(character) ? NARROW_WIDTH_EM : 1,
  );
  return Math.min(NICKNAME_SIZE, Math.floor(NICKNAME_WIDTH / widthEm));
}

/**
 * Returns `{ title, frame, pictures, lines }` for `certificate`, an element of
 * listCertificates. A line is centred on the page, with its middle at `y`.
 */
export function layOutCertificate({ certificate, profile, time, t }) {
  const { classLevel, stars, isCompleted } = certificate;
  const { nickname, avatarId } = profile;
  const wording = `report.certificate.${isCompleted ? 'completed' : 'started'}`;
  const title = t(`${wording}.heading`);
  const className = t(`classes.${classLevel}`);
  const date = dayjs(time).format(t('report.certificate.dateFormat'));
  const { colorPrimary, colorSecondary, textPrimary, textSecondary } = COLORS;
  return {
    title,
    frame: FRAME,
    pictures: [
      { id: 'certificate_header', x: 24, y: 24, width: 547, height: 215 },
      { id: avatarId, x: 245.5, y: 72, width: 104, height: 104 },
      { id: 'certificate_footer', x: 24, y: 586, width: 547, height: 230 },
    ],
    lines: [
      [t('common.appName'), 262, 20, textSecondary],
      [title, 304, 40, colorPrimary],
      [t('report.certificate.awardedTo'), 362, 18, textSecondary],
      [nickname, 420, getNicknameSize(nickname), colorSecondary],
      [t(`${wording}.reason`, { className }), 488, 21, textPrimary],
      [t('report.certificate.stars', { stars }), 522, 18, textSecondary],
      [date, 566, 18, textPrimary],
    ].map(([text, y, size, color]) => ({ text, y, size, color })),
  };
}
