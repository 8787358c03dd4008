import { Screen, ScrollContent } from '@/components/screen/screen';
import { Card, Divider } from '@/components/ui/card';
import { IconParagraph } from '@/components/ui/icon-text';
import { ProviderCreditLink } from '@/features/weather/presentation/provider-credit-link';
import { useCatalog } from '@/localization/messages-context';

export function PrivacyScreen() {
  const { privacy: text, tabs } = useCatalog();
  return (
    <Screen title={text.title} backLabel={tabs.settings}>
      <ScrollContent>
        <Card>
          <IconParagraph icon="lock" title={text.deviceTitle} body={text.deviceBody} />
          <Divider />
          <IconParagraph icon="pin" title={text.locationTitle} body={text.locationBody} />
          <Divider />
          <IconParagraph icon="hidden" title={text.trackingTitle} body={text.trackingBody} />
          <Divider />
          <IconParagraph icon="delete" title={text.deletionTitle} body={text.deletionBody} />
        </Card>
        <ProviderCreditLink />
      </ScrollContent>
    </Screen>
  );
}
