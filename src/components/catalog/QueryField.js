import { useStore } from 'zustand';
import { SearchField } from '../SearchField';

/** A SearchField that shows the textStore of useCatalogSearch. */
export function QueryField({ textStore, ...fieldProps }) {
  const { text } = useStore(textStore);
  return <SearchField {...fieldProps} value={text} />;
}
