import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';

import { Divider, ListItem, Sheet, Typography, useContentPadding } from '../../components/ui';
import licenses from './licenses.json';

type PackageNotice = (typeof licenses.packages)[number];

function getNoticeText({ header, termsIndex }: PackageNotice): string {
  return `${header}\n\n${licenses.terms[termsIndex]}`.trim();
}

/** `npm run licenses` generates the list. */
export function LicenseList(): ReactElement {
  const contentPadding = useContentPadding();
  const [notice, setNotice] = useState<PackageNotice | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showNotice(selectedNotice: PackageNotice): void {
    setNotice(selectedNotice);
    setIsSheetOpen(true);
  }

  return (
    <>
      <FlashList
        data={licenses.packages}
        keyExtractor={(item) => item.name}
        contentContainerStyle={contentPadding}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListItem title={item.name} subtitle={item.license} onPress={() => showNotice(item)} />
        )}
      />
      {notice && (
        <Sheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          title={notice.name}
          message={notice.license}
        >
          <Typography variant="label">{getNoticeText(notice)}</Typography>
        </Sheet>
      )}
    </>
  );
}
