import { getHost } from '@core/shareCode';

import { FieldError } from '@/components/common/FieldError';
import { ListGroup, ListRow } from '@/components/common/List';
import { Overlay } from '@/components/common/Overlay';
import type { ShareActions } from '@/hooks/useShareActions';
import type { SharedQuiz } from '@/utils/sharedQuiz';

export function ShareMenu({
  quiz,
  actions: { shareImage, shareProjectorUrl },
  onClose,
}: {
  quiz: SharedQuiz;
  actions: ShareActions;
  onClose(): void;
}) {
  return (
    <Overlay variant="sheet" title="More ways to share" onClose={onClose}>
      <ListGroup>
        <ListRow
          icon="image-outline"
          label="Share QR image"
          description="For a slide, a worksheet or a chat."
          hasChevron
          onPress={shareImage.run}
        />
        <ListRow
          icon="desktop-outline"
          label="Send projector link"
          description={`It opens a large QR code on the classroom computer. Or go to ${getHost(quiz.shareUrl)} there, enter the code and choose “Show on projector”.`}
          hasChevron
          onPress={shareProjectorUrl.run}
        />
      </ListGroup>
      <FieldError message={shareImage.errorMessage ?? shareProjectorUrl.errorMessage} />
    </Overlay>
  );
}
