import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Pair } from '../../domain/comparison';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { VehicleModel } from '../../services/api/types';
import { maxFontScales, sizes } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';
import { formatModelName, formatTrimName } from '../../utils/vehicleModel';
import { AppText } from '../AppText';
import { CarDrawing } from '../CarDrawing';
import { ModelPickerSheet } from '../catalogue/ModelPickerSheet';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Touchable } from '../Touchable';

/** Relative to the window's height, since the fixed heads reduce the height that scrolls. */
const DRAWING_WIDTH_RATIO = 0.15;

interface ModelHeadProps {
  model: VehicleModel;
  otherModelId: string;
  onChange(modelId: string): void;
}

function ModelHead({ model, otherModelId, onChange }: ModelHeadProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t('catalogue.compare.changeModel', { name: formatModelName(model) })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.head}
      >
        {!isLargeText && <CarDrawing model={model} width={height * DRAWING_WIDTH_RATIO} />}
        <Row gap="xxs">
          <AppText
            variant="captionStrong"
            color="accent"
            maxFontSizeMultiplier={maxFontScales.chrome}
          >
            {model.make}
          </AppText>
          <Icon name="chevron-down" size="xs" color="accent" />
        </Row>
        <AppText
          variant={width < sizes.compactWidth ? 'captionStrong' : 'bodyStrong'}
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.chrome}
        >
          {formatTrimName(model)}
        </AppText>
      </Touchable>
      <ModelPickerSheet
        isOpen={isPickerOpen}
        selectedModelId={model.id}
        excludedModelId={otherModelId}
        onSelect={({ id }) => onChange(id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

interface CompareHeadsProps {
  models: Pair<VehicleModel>;
  onChange(modelIds: [string, string]): void;
}

/** The two column heads. Each opens a picker that replaces its model. */
export function CompareHeads({
  models: [first, second],
  onChange,
}: CompareHeadsProps): ReactElement {
  const styles = useStyles();
  return (
    <Row align="stretch" style={styles.heads}>
      <ModelHead
        model={first}
        otherModelId={second.id}
        onChange={(id) => onChange([id, second.id])}
      />
      <ModelHead
        model={second}
        otherModelId={first.id}
        onChange={(id) => onChange([first.id, id])}
      />
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
  heads: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.divider,
  },
  head: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
}));
