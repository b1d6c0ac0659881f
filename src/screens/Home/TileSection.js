import { Grid } from '../../components/Grid';
import { useLayout } from '../../components/hooks/useLayout';
import { useOpenRoute } from '../../components/hooks/useOpenRoute';
import { IconTile } from '../../components/IconTile';
import { useI18n } from '../../components/providers/ServicesProvider';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/useTheme';
import { Touchable } from '../../components/Touchable';

// The tile's horizontal padding and border.
const LABEL_MARGINS = 18;
// A label wraps below the icon unless the tile spans enough columns to offer this width beside it.
const LABEL_BASIS = 140;

/** @param {{ nameKey: string, icon: string, route: { name: string, params?: object } }[]} props.tiles */
export function TileSection({ title, tone, tiles }) {
  const { t } = useI18n();
  const styles = useStyles();
  const openRoute = useOpenRoute();
  const { contentWidth, getLongestWordWidth } = useLayout();
  const labelWidth = getLongestWordWidth(
    tiles.map((tile) => t(tile.nameKey)),
    'captionStrong',
  );
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Grid maxColumnCount={3} minColumnWidth={labelWidth + LABEL_MARGINS} shouldFillLastRow>
        {tiles.map(({ nameKey, icon, route }) => (
          <Touchable
            key={nameKey}
            aria-label={t(nameKey)}
            onPress={() => openRoute(route.name, route.params)}
            style={styles.tile}
          >
            <IconTile icon={icon} tone={tone} />
            <Text
              variant="captionStrong"
              availableWidth={contentWidth - LABEL_MARGINS}
              style={styles.label}
            >
              {t(nameKey)}
            </Text>
          </Touchable>
        ))}
      </Grid>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md - 1,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  // With flexShrink, Yoga would ignore flexBasis and never wrap the label.
  label: { flexBasis: LABEL_BASIS, flexGrow: 1, maxWidth: '100%' },
}));
