import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOW, TONES } from '../../config/theme';
import { EFFECTS } from '../../content/sounds';
import { useAudio } from '../../hooks/useAudio';
import { useLayout } from '../../hooks/useLayout';
import { ChildScreenLayout } from '../shared/ChildScreenLayout';
import { IconButton } from '../shared/IconButton';
import { ToolName } from './ToolName';

/**
 * The screen on which a picture is made: the name of the current `tool`, Undo
 * and Finished, then the paper (`children`) over a tray of `controls`.
 */
export function Easel({
  testID,
  backdrop,
  tool,
  canUndo,
  canFinish,
  onUndo,
  onFinish,
  controls,
  children,
}) {
  const { t } = useTranslation();
  const { insets, uiScale } = useLayout();
  const { playEffect } = useAudio();
  const buttons = (
    <View style={styles.buttons}>
      <IconButton
        testID="undo"
        icon="icon_undo"
        label={t('common.undo')}
        size={64 * uiScale}
        tone={canUndo ? TONES.surface : TONES.muted}
        isDisabled={!canUndo}
        onPress={() => {
          playEffect(EFFECTS.whoosh);
          onUndo();
        }}
      />
      <IconButton
        testID="finish-picture"
        icon="icon_tick"
        label={t('artToys.done')}
        size={64 * uiScale}
        tone={canFinish ? TONES.action : TONES.muted}
        isDisabled={!canFinish}
        onPress={onFinish}
      />
    </View>
  );
  return (
    <ChildScreenLayout
      testID={testID}
      isScrollable
      backdrop={backdrop}
      headerCenter={<ToolName label={tool.label} />}
      headerRight={buttons}
    >
      <View style={styles.paperArea}>
        <View style={styles.paper}>{children}</View>
      </View>
      <View style={[styles.tray, { paddingBottom: insets.bottom + 4 }]}>
        {controls}
      </View>
    </ChildScreenLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 6 },
  paperArea: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  paper: {
    ...SHADOW,
    overflow: 'hidden',
    borderRadius: RADII.chip,
    backgroundColor: COLORS.surface,
  },
  tray: {
    ...SHADOW,
    paddingTop: 4,
    borderTopLeftRadius: RADII.parentCard,
    borderTopRightRadius: RADII.parentCard,
    backgroundColor: COLORS.background,
  },
});
