import { useEffect, useState } from 'react';
import { Banner } from '../../components/Banner';
import { useAnnouncement } from '../../components/hooks/useAnnouncement';

const DEBOUNCE_MS = 500;

function joinMessages(findings) {
  return findings.map((finding) => finding.message).join(' ');
}

/** Shows findings once typing pauses: the "2" of "270" would be diagnosed as a broken string. */
export function TestFindings({ findings }) {
  const [shownFindings, setShownFindings] = useState(findings);
  const isStale = JSON.stringify(findings) !== JSON.stringify(shownFindings);
  useAnnouncement(joinMessages(findings));

  useEffect(() => {
    if (!isStale) {
      return undefined;
    }
    const timer = setTimeout(() => setShownFindings(findings), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [findings, isStale]);

  return shownFindings.map(({ code, severity, message }) => (
    <Banner key={code} tone={severity === 'info' ? undefined : severity} message={message} />
  ));
}
