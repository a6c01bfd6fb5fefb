import type { ReactElement } from 'react';
import {
  useGetOperatorLinksQuery,
  type OperatorLinks as Links,
} from '../../api/generated';
import { usePlatform } from '../../platform/PlatformContext';
import { Icon, type IconName } from '../../primitives/Icon';
import { ListRow } from '../../primitives/ListRow';
import { useToast } from '../../primitives/Toast';
import { useOfflineCopy } from '../../store/useOfflineCopy';

const LINK_ROWS: { field: keyof Links; title: string; icon: IconName }[] = [
  { field: 'privacyUrl', title: 'Privacy policy', icon: 'shield-lock-outline' },
  { field: 'termsUrl', title: 'Terms of use', icon: 'file-document-outline' },
  { field: 'contactUrl', title: 'Contact us', icon: 'email-outline' },
];

/** A row for each link that the server's operator has configured. */
export function OperatorLinks(): ReactElement {
  const { links } = usePlatform();
  const showToast = useToast();
  const { currentData, isError, refetch } = useGetOperatorLinksQuery();
  const urls = useOfflineCopy('operatorLinks', currentData);

  function openLink(url: string): void {
    links
      .openUrl(url)
      .catch(() =>
        showToast(
          `No app on this phone can open ${url.replace('mailto:', '')}`,
        ),
      );
  }

  if (urls === undefined && isError) {
    return (
      <ListRow
        icon="cloud-off-outline"
        title="Privacy, terms and contact"
        subtitle="Couldn’t load the links. Tap to retry."
        trailing={<Icon name="refresh" size={20} color="textSecondary" />}
        onPress={() => refetch()}
      />
    );
  }
  return (
    <>
      {LINK_ROWS.map(({ field, ...row }) => {
        const url = urls?.[field];
        return url ? (
          <ListRow
            key={field}
            {...row}
            role="link"
            trailing={
              <Icon name="open-in-new" size={20} color="textSecondary" />
            }
            onPress={() => openLink(url)}
          />
        ) : null;
      })}
    </>
  );
}
