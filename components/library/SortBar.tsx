import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListHeading, RadioList, reportOutcome, Sheet } from '@/components/ui';
import { useServices } from '@/context/services';
import { settings, type Settings } from '@/lib/database/schema';
import { updateSettings } from '@/lib/features/settings/settings';

export function SortBar({ bookCount, sort }: { bookCount: number; sort: Settings['librarySort'] }) {
  const { t } = useTranslation();
  const services = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function changeSort(librarySort: Settings['librarySort']) {
    setIsOpen(false);
    void reportOutcome(updateSettings(services, { librarySort }));
  }

  return (
    <ListHeading title={t('library.bookCount', { count: bookCount })}>
      <Button
        isCompact
        variant="plain"
        icon="sort"
        label={t(`library.sort.${sort}`)}
        accessibilityLabel={t('library.sortButton', { sort: t(`library.sort.${sort}`) })}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('library.sortBy')}>
        <RadioList
          label={t('library.sortBy')}
          options={settings.librarySort.enumValues.map((value) => ({
            value,
            label: t(`library.sort.${value}`),
          }))}
          value={sort}
          onChange={changeSort}
        />
      </Sheet>
    </ListHeading>
  );
}
