import { screen, waitFor } from '@testing-library/react-native';
import { expectText, pressControl, pressControls, pressTwice } from '@tests/support/appActions';
import { setUpApp } from '@tests/support/testApp';

const app = setUpApp();

async function openShare() {
  const quiz = await app.author.publishQuiz();
  await app.launchSignedIn();
  await pressControl('Share Plants');
  return quiz;
}

test('7. Share', async () => {
  const { shareUrl } = await openShare();
  await expectText(shareUrl.replace('http://', ''));
  expect(screen.getByRole('img', { name: 'QR code of the quiz link' })).toBeOnTheScreen();

  await pressControl('Download flyer PDF');
  await expectText('Paper size');
  await pressControl('Download flyer PDF');

  expect(app.device.createPdf).toHaveBeenCalledWith('Plants - poster.pdf', {
    html: expect.stringContaining(shareUrl),
    width: 595,
    height: 842,
  });
  expect(app.device.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Plants - poster.pdf' }));
});

test('a device in the United States prints on Letter', async () => {
  app.device.getRegionCode.mockReturnValue('US');
  await openShare();

  await pressControls('Download flyer PDF', 'Print');

  expect(app.device.printPage).toHaveBeenCalledWith(expect.objectContaining({ width: 612, height: 792 }));
});

test('the shared message has the title, the link and the code', async () => {
  const { shareUrl, shareCode } = await openShare();

  await pressControl('Share via device');

  expect(app.device.shareMessage).toHaveBeenCalledWith(
    `Plants\n${shareUrl}\nQuiz code: ${shareCode.slice(0, 4)} ${shareCode.slice(4)}`,
  );
});

test('the projector link opens /present', async () => {
  const { shareCode } = await openShare();

  await pressControls('More ways to share', 'Send projector link');

  expect(app.device.shareMessage).toHaveBeenCalledWith(`${app.server.origin}/present/${shareCode}`);
});

test('a double tap saves one image', async () => {
  await openShare();

  await pressTwice('Save QR image');

  await expectText('QR image saved to your photos.');
  expect(app.device.saveToPhotos).toHaveBeenCalledTimes(1);
});

test('a denied permission offers the share sheet', async () => {
  app.device.saveToPhotos.mockResolvedValue('denied');
  await openShare();

  await pressControls('Save QR image', 'Share the image instead');

  expect(app.device.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'Plants - QR code.png' }),
  );
});

test('a failed save says why and can be retried', async () => {
  app.device.saveToPhotos.mockRejectedValueOnce(new Error('The device is full.'));
  await openShare();
  await pressControl('Save QR image');
  await expectText('The device is full.');

  await pressControl('Retry');

  await expectText('QR image saved to your photos.');
});

test.each(['startPresentation', 'maximizeBrightness'] as const)(
  'leaving full screen undoes %s',
  async (methodName) => {
    const restoreDisplay = jest.fn();
    app.device[methodName].mockResolvedValue(restoreDisplay);
    await openShare();
    await pressControl('Show full screen');
    expect(restoreDisplay).not.toHaveBeenCalled();

    await pressControl('Close');

    await waitFor(() => expect(restoreDisplay).toHaveBeenCalledTimes(1));
  },
);

test('the live count follows the submissions', async () => {
  const quiz = await openShare();
  await expectText('0 started · 0 submitted');

  await app.author.submitAnswers(quiz, 'Noor', 'Right');

  await expectText('1 started · 1 submitted');
});

test('a closed quiz offers Reopen in place of its code', async () => {
  await app.author.closeQuiz(await app.author.publishQuiz());
  await app.launchSignedIn();
  await pressControls(/^Plants, /, 'Share');
  expect(screen.queryByText('Quiz code')).toBeNull();

  await pressControl('Reopen');

  await expectText('Quiz code');
});
