import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '../../../../components/parent/Caption';
import { Notice } from '../../../../components/parent/Notice';
import { OptionPicker } from '../../../../components/parent/OptionPicker';
import { PillButton } from '../../../../components/shared/PillButton';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { usePdfSharing } from '../../../../hooks/usePdfSharing';
import { useServices } from '../../../../hooks/useServices';
import { formatCertificateHtml } from '../certificateHtml';
import { layOutCertificate } from '../certificateLayout';
import { CertificatePreview } from './CertificatePreview';

const BUTTON_LABEL_KEYS = {
  idle: 'report.certificate.share',
  busy: 'report.certificate.busy',
  failed: 'common.retry',
};

/** Previews and shares one of `certificates`, at first that of the child's class. */
export function CertificateViewer({ certificates, profile }) {
  const { t } = useTranslation();
  const { language } = useLocalizedText();
  const { getTime } = useServices();
  const { sharePdf, status } = usePdfSharing();
  const [chosenLevel, setChosenLevel] = useState(profile.classLevel);
  const certificate =
    certificates.find(({ classLevel }) => classLevel === chosenLevel) ??
    certificates.at(-1);
  const layout = layOutCertificate({
    certificate,
    profile,
    time: getTime(),
    t,
  });

  const shareCertificate = () =>
    sharePdf({
      html: formatCertificateHtml(layout, language),
      fileName: `dino-steps-certificate-${certificate.classLevel}`,
    });

  return (
    <>
      {certificates.length > 1 && (
        <OptionPicker
          testIDPrefix="certificate-course"
          options={certificates.map(({ classLevel }) => ({
            value: classLevel,
            label: t(`classes.${classLevel}`),
          }))}
          value={certificate.classLevel}
          onChange={setChosenLevel}
        />
      )}
      <CertificatePreview layout={layout} />
      {status === 'failed' && (
        <Notice
          testID="certificate-failed"
          message={t('report.certificate.failed')}
        />
      )}
      <PillButton
        testID="share-certificate"
        icon="icon_print"
        label={t(BUTTON_LABEL_KEYS[status])}
        isDisabled={status === 'busy'}
        onPress={shareCertificate}
      />
      {!certificate.isCompleted && (
        <Caption align="center">
          {t('report.certificate.remaining', certificate)}
        </Caption>
      )}
      <Caption align="center">{t('report.certificate.note')}</Caption>
    </>
  );
}
