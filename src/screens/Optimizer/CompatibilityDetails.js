import { memo } from 'react';
import { View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useLayout } from '../../components/hooks/useLayout';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useI18n } from '../../components/providers/ServicesProvider';
import { RESULT_CARD_PADDING, ResultSurface } from '../../components/results/ResultCard';
import { StatRow } from '../../components/results/StatRow';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { describeCompatibility } from '../../services/optimizers/describeCompatibility';
import { ModuleCheckRow } from './ModuleCheckRow';
import { ReplacementCard } from './ReplacementCard';

function OptimizerCard({ optimizer: { model, family, ratingRows } }) {
  const { t } = useI18n();
  const { contentWidth } = useLayout();
  return (
    <ResultSurface>
      <View>
        <Text variant="caption" color="onResultCardSecondary">
          {t('optimizer.replacing', { family })}
        </Text>
        <Text
          role="heading"
          variant="question"
          color="onResultCard"
          availableWidth={contentWidth - 2 * RESULT_CARD_PADDING}
        >
          {model}
        </Text>
      </View>
      <StatRow rows={ratingRows} isOnResultCard />
    </ResultSurface>
  );
}

function ReplacementSection({ title, replacements }) {
  if (replacements.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      {replacements.map((replacement) => (
        <ReplacementCard key={replacement.model} replacement={replacement} />
      ))}
    </>
  );
}

/** The result of a lookup: the optimizer, its replacements, its conflicts and what it replaces. */
export const CompatibilityDetails = memo(function CompatibilityDetails({
  compatibility,
  moduleInputs,
  onChangeModule,
  onSelectModel,
}) {
  const i18n = useI18n();
  const { t } = i18n;
  const { optimizer, replacements, emptyNotice, incompatibilities, replacedOptimizers } =
    describeCompatibility(compatibility, i18n);

  return (
    <>
      <OptimizerCard optimizer={optimizer} />
      {emptyNotice ? (
        <Banner tone="solar" icon="lightbulb-on-outline" {...emptyNotice} />
      ) : (
        <ModuleCheckRow moduleInputs={moduleInputs} onChange={onChangeModule} />
      )}
      <ReplacementSection
        title={t('optimizer.sections.suitable')}
        replacements={replacements.filter(({ badge }) => badge.status !== 'fail')}
      />
      <ReplacementSection
        title={t('optimizer.sections.unsuitable')}
        replacements={replacements.filter(({ badge }) => badge.status === 'fail')}
      />
      {incompatibilities.map(({ title, source }) => (
        <Banner key={title} tone="warning" icon="cancel" title={title} message={source} />
      ))}
      {optimizer.notes.map((note) => (
        <Banner key={note} icon="information-outline" title={optimizer.model} message={note} />
      ))}
      {replacedOptimizers.length > 0 ? (
        <>
          <SectionTitle>
            {t('optimizer.sections.replaces', { model: optimizer.model })}
          </SectionTitle>
          <ListCard>
            {replacedOptimizers.map(({ model, summary }) => (
              <ListRow
                key={model}
                title={model}
                subtitle={summary}
                onPress={() => onSelectModel(model)}
              />
            ))}
          </ListCard>
        </>
      ) : null}
    </>
  );
});
