import { TipBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldGroup } from '../../components/fields/FieldGroup';
import { useI18n } from '../../components/providers/ServicesProvider';
import { Text } from '../../components/Text';
import { memoizeByContent } from './memoizeByContent';
import { SectionHeader } from './SectionHeader';

/** Irradiance and module temperature, which do not affect the readings of optimizers. */
export const ConditionsSection = memoizeByContent(function ConditionsSection({
  hasOptimizers,
  previousLabel,
  previousMeasurement,
  fields,
  actions,
}) {
  const { t } = useI18n();
  if (hasOptimizers) {
    return <TipBanner message={t('testRecord.optimizerTip')} />;
  }
  const { irradianceWPerM2 = null, moduleTempC = null } = previousMeasurement ?? {};
  return (
    <>
      <SectionHeader title={t('testRecord.conditions')} />
      <FieldGroup fields={fields} actions={actions} />
      <Text variant="caption" color="textSecondary">
        {t('testRecord.conditionsHint')}
      </Text>
      {moduleTempC === null ? null : (
        <Button
          variant="secondary"
          isCompact
          icon="content-copy"
          label={t('testRecord.copyConditions', { label: previousLabel })}
          onPress={() => actions.applyChanges({ irradianceWPerM2, moduleTempC })}
        />
      )}
    </>
  );
});
