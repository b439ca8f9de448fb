import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui/StateView';
import { searchEntries } from '@/lib/overview/search';
import { groupIntoSections, type ReceiptEntry } from '@/lib/overview/sections';

import { ReceiptList } from './ReceiptList';
import { RemindersOffBanner } from './RemindersOffBanner';
import { SummaryCard } from './SummaryCard';

interface ListViewProps {
  entries: ReceiptEntry[];
  /** Null while the user is not searching. */
  query: string | null;
  viewSwitch: ReactNode;
}

export function ListView({ entries, query, viewSwitch }: ListViewProps) {
  const { t } = useTranslation();
  const sections = groupIntoSections(query === null ? entries : searchEntries(entries, query)).map(
    (section) => ({
      label: t(`home.sections.${section.id}`),
      entries: section.entries,
    }),
  );

  return (
    <ReceiptList
      // Opening or closing the search starts at the top of the list.
      key={query === null ? 'all' : 'results'}
      sections={sections}
      header={
        query === null && (
          <>
            <RemindersOffBanner />
            <SummaryCard entries={entries} />
            {viewSwitch}
          </>
        )
      }
      footer={
        sections.length === 0 && (
          <StateView
            icon="search"
            tone="info"
            title={t('home.noResultsTitle')}
            message={t('home.noResultsMessage', { query: query?.trim() })}
          />
        )
      }
    />
  );
}
