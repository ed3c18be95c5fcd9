import type { PublishOptions } from '@core/api/generated';

import { Button } from '@/components/common/Button';
import { Overlay } from '@/components/common/Overlay';
import { Text } from '@/components/common/Text';
import { useAnsweringText } from '@/hooks/useAnsweringText';

export function PublishCopyDialog({
  originalQuizId,
  onPublish,
  onClose,
}: {
  originalQuizId: string;
  onPublish(options: PublishOptions): void;
  onClose(): void;
}) {
  const answeringText = useAnsweringText(originalQuizId);

  function publishCopy(closeOriginal: boolean): void {
    onClose();
    onPublish({ closeOriginal });
  }

  return (
    <Overlay variant="dialog" title="Close the original?" onClose={onClose}>
      <Text color="textSecondary">
        The new version gets its own code. A closed original keeps its results, and its link and printed QR
        codes offer the new version. {answeringText}
      </Text>
      <Button label="Publish and close the original" onPress={() => publishCopy(true)} />
      <Button label="Publish and leave it as it is" variant="tonal" onPress={() => publishCopy(false)} />
      <Button label="Cancel" variant="outlined" onPress={onClose} />
    </Overlay>
  );
}
