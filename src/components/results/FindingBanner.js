import { Banner, TipBanner } from '../Banner';
import { useOpenTool } from '../hooks/useOpenTool';

/**
 * A described finding with its one-tap fix (fix and fixLabel) or its link to another tool.
 *
 * @param {(changes: object) => void} props.onApplyFix
 */
export function FindingBanner({ finding, onApplyFix }) {
  const openTool = useOpenTool();
  const { severity, title, message, fix, fixLabel, link } = finding;

  function getAction() {
    if (fix && fixLabel) {
      return { label: fixLabel, onPress: () => onApplyFix(fix) };
    }
    return link
      ? { label: link.label, onPress: () => openTool(link.toolId, { inputs: link.inputs }) }
      : null;
  }

  return severity === 'info' ? (
    <TipBanner title={title} message={message} action={getAction()} />
  ) : (
    <Banner tone={severity} title={title} message={message} action={getAction()} />
  );
}
