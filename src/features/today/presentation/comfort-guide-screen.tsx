import { ModalScreen } from '@/components/screen/modal-screen';
import { ScrollContent } from '@/components/screen/screen';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconParagraph, IconText } from '@/components/ui/icon-text';
import { useCatalog } from '@/localization/messages-context';

export function ComfortGuideScreen() {
  const { comfortGuide: text, common } = useCatalog();
  return (
    <ModalScreen title={text.title}>
      <ScrollContent>
        <EmptyState
          scene={{ sky: 'sun', rug: { color: 'teal', weightClass: 'light' }, marksWithers: true }}
          title={text.checkTitle}
          body={text.checkBody}
        />
        <Card>
          <IconParagraph icon="cold" title={text.coldTitle} body={text.coldBody} />
          <IconParagraph icon="warm" title={text.warmTitle} body={text.warmBody} />
        </Card>
        <Card>
          <IconParagraph icon="thermometer" title={text.methodTitle} body={text.methodBody} />
          <IconParagraph icon="warning" title={text.limitsTitle} body={text.limitsBody} />
        </Card>
        <IconText icon="info" text={common.disclaimer} />
      </ScrollContent>
    </ModalScreen>
  );
}
