import { useState } from 'react';
import { formatFieldValue, isOptionField } from '../../services/forms/fieldValues';
import { joinParts } from '../../services/i18n/joinParts';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { useI18n } from '../providers/ServicesProvider';
import { FieldGroup } from './FieldGroup';

function summarizeField(field, i18n) {
  if (field.summary !== undefined) {
    return field.summary;
  }
  const valueText = formatFieldValue(field, i18n);
  return valueText === null || isOptionField(field) ? valueText : `${field.label}: ${valueText}`;
}

/** The fields of a useForm. Those with isAdvanced are under "More options". */
export function FieldList({ form: { fields, actions } }) {
  const i18n = useI18n();
  const [isExpanded, setIsExpanded] = useState(false);
  const advancedFields = fields.filter((field) => field.isAdvanced);

  if (!isExpanded && advancedFields.some((field) => field.error)) {
    setIsExpanded(true);
  }

  function getSummary() {
    return joinParts(advancedFields.map((field) => summarizeField(field, i18n)));
  }

  return (
    <>
      <FieldGroup fields={fields.filter((field) => !field.isAdvanced)} actions={actions} />
      {advancedFields.length > 0 ? (
        <ListCard>
          <ListRow
            icon="tune-variant"
            title={i18n.t('common.form.moreOptions')}
            subtitle={isExpanded ? null : getSummary()}
            isExpanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </ListCard>
      ) : null}
      {isExpanded ? <FieldGroup fields={advancedFields} actions={actions} /> : null}
    </>
  );
}
