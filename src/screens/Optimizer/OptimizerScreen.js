import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { CalculationFooter } from '../../components/calculator/CalculationFooter';
import { Deferred } from '../../components/Deferred';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';
import { useStableCallback } from '../../components/hooks/useStableCallback';
import { IconButton } from '../../components/IconButton';
import { useI18n, useRecord } from '../../components/providers/ServicesProvider';
import { LabelScanButtons } from '../../components/scan/LabelScanButtons';
import { LabelScanStatus } from '../../components/scan/LabelScanStatus';
import { useLabelScan } from '../../components/scan/useLabelScan';
import { ScreenFrame, ScreenList } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { getOptimizerOutputs } from '../../services/calculators/optimizer/optimizerCalculator';
import { buildOptimizerReport } from '../../services/optimizers/buildOptimizerReport';
import { readOptimizerLabel } from '../../services/optimizers/readOptimizerLabel';
import { getCompatibility } from '../../services/optimizers/replacements';
import { CompatibilityDetails } from './CompatibilityDetails';
import { getAnnouncement, getLookup } from './lookup';
import { LookupHeader } from './LookupHeader';
import { OptimizerRow } from './OptimizerRow';
import { ScannedLabel } from './ScannedLabel';

/** One list shows every state, so that the search field keeps its focus while the user types. */
export function OptimizerScreen({ route }) {
  const i18n = useI18n();
  const listRef = useRef(null);
  const record = useRecord('calculations', route.params?.calculationId);
  const [query, setQuery] = useState(record?.inputs.query ?? route.params?.query ?? '');
  const [moduleInputs, setModuleInputs] = useState(record?.inputs.moduleInputs ?? null);
  const [scannedLabel, setScannedLabel] = useState(null);

  const scan = useLabelScan(({ text, imageUri }) => {
    const reading = readOptimizerLabel(text);
    setScannedLabel({ ...reading, text, imageUri });
    setQuery(reading.query);
  });

  const lookup = useMemo(() => getLookup(query, scannedLabel), [query, scannedLabel]);
  const { match, optimizers } = lookup;
  const compatibility = useMemo(
    () => (match ? getCompatibility(match, moduleInputs) : null),
    [match, moduleInputs],
  );
  const outputs = compatibility ? getOptimizerOutputs(compatibility) : null;
  useAnnouncement(getAnnouncement(lookup, outputs, i18n));

  function changeQuery(text) {
    setQuery(text);
    setScannedLabel(null);
    scan.clearFailure();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  const selectModel = useStableCallback((model) => {
    Keyboard.dismiss();
    changeQuery(model);
  });

  return (
    <ScreenFrame
      title={i18n.t('common.tools.optimizer')}
      helpTopicId="optimizer"
      pinned={
        <SearchField
          label={i18n.t('optimizer.search')}
          value={query}
          onChangeText={changeQuery}
          autoCapitalize="characters"
          action={
            <IconButton
              icon="line-scan"
              label={i18n.t('catalog.picker.scan.optimizer')}
              onPress={scan.scanLabel}
            />
          }
        />
      }
      footer={
        compatibility ? (
          <CalculationFooter
            toolId="optimizer"
            inputs={{ query, moduleInputs }}
            result={outputs}
            buildReport={({ name, projectName }) =>
              buildOptimizerReport({ compatibility, moduleInputs, name, projectName }, i18n)
            }
          />
        ) : null
      }
    >
      <Deferred>
        <ScreenList
          ref={listRef}
          hasScreenFooter={compatibility !== null}
          data={optimizers}
          keyExtractor={(optimizer) => optimizer.model}
          renderItem={({ item, index }) => (
            <OptimizerRow
              optimizer={item}
              isFirst={index === 0}
              isLast={index === optimizers.length - 1}
              onSelect={selectModel}
            />
          )}
          header={
            <>
              <LabelScanStatus scan={scan} />
              {scannedLabel ? <ScannedLabel label={scannedLabel} /> : null}
              {query === '' || scan.isCameraDenied ? <LabelScanButtons scan={scan} /> : null}
              {compatibility ? (
                <CompatibilityDetails
                  compatibility={compatibility}
                  moduleInputs={moduleInputs}
                  onChangeModule={setModuleInputs}
                  onSelectModel={selectModel}
                />
              ) : null}
              <LookupHeader lookup={lookup} />
            </>
          }
        />
      </Deferred>
    </ScreenFrame>
  );
}
