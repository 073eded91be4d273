import { useEffect, useState, type ReactNode } from 'react';
import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { updateFilter, useFilterStore } from '@/store/filter-store';

/** The filter's text query, which it updates after a pause in typing. */
export function QueryField(): ReactNode {
  const query = useFilterStore((state) => state.filter.query);
  const [text, setText] = useState(query);
  const [previousQuery, setPreviousQuery] = useState(query);
  const typedQuery = useDebouncedValue(text.trim());

  // Follows a change made elsewhere, such as by "Clear filters".
  if (query !== previousQuery) {
    setPreviousQuery(query);
    if (query !== typedQuery) setText(query);
  }

  useEffect(() => updateFilter({ query: typedQuery }), [typedQuery]);

  return (
    <SearchField label="Name or keyword" value={text} onChangeText={setText} className="flex-1" />
  );
}
