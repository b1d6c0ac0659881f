import { FindingBanner } from '../../components/results/FindingBanner';
import { useI18n } from '../../components/providers/ServicesProvider';
import { describeFindings } from '../../services/projects/text/describeFindings';

/** The most severe problems among checks, each with its fix. The check list has all of them. */
export function FindingBanners({ checks, system, maxCount, onApplyFix }) {
  const i18n = useI18n();
  return describeFindings({ checks, system, maxCount }, i18n).map((finding) => (
    <FindingBanner key={finding.checkId} finding={finding} onApplyFix={onApplyFix} />
  ));
}
