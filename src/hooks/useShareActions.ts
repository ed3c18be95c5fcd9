import { type RefObject, useState } from 'react';
import type { View } from 'react-native';

import { showSuccessToast } from '@/components/common/Toast';
import { useDevice } from '@/context/ServicesContext';
import type { LocalFile } from '@/services/device/types';
import { buildFileName } from '@/utils/fileNames';
import { buildProjectorUrl, buildShareMessage, type SharedQuiz } from '@/utils/sharedQuiz';

import { type Action, useAction } from './useAction';

export interface ShareActions extends Record<
  'copyLink' | 'shareLink' | 'saveImage' | 'shareImage' | 'shareProjectorUrl',
  Action
> {
  isPhotoAccessDenied: boolean;
  dismissDenial(): void;
}

/** The Share screen's actions. imageRef is the QrImage to capture. None of them needs a connection. */
export function useShareActions(quiz: SharedQuiz, imageRef: RefObject<View | null>): ShareActions {
  const device = useDevice();
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  function createImage(): Promise<LocalFile> {
    return device.createPng(buildFileName(quiz.title, 'QR code.png'), imageRef.current!);
  }

  return {
    isPhotoAccessDenied,
    dismissDenial: () => setIsPhotoAccessDenied(false),
    copyLink: useAction(async () => {
      await device.copyText(quiz.shareUrl);
      showSuccessToast('Link copied.');
    }),
    saveImage: useAction(async () => {
      const outcome = await device.saveToPhotos(await createImage());
      if (outcome === 'saved') showSuccessToast('QR image saved to your photos.');
      else setIsPhotoAccessDenied(true);
    }),
    shareLink: useAction(() => device.shareMessage(buildShareMessage(quiz))),
    shareImage: useAction(async () => device.shareFile(await createImage()), 'dialog'),
    shareProjectorUrl: useAction(() => device.shareMessage(buildProjectorUrl(quiz)), 'dialog'),
  };
}
