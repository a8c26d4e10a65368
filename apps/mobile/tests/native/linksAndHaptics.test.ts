import { notificationAsync, selectionAsync } from 'expo-haptics';
import { openSettings, openURL } from 'expo-linking';

import { hapticsService } from '@/native/hapticsService';
import { linkService } from '@/native/linkService';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), openSettings: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

describe('linkService', () => {
  it('opens a URL', async () => {
    await linkService.openUrl('tel:+13125550123');

    expect(openURL).toHaveBeenCalledWith('tel:+13125550123');
  });

  it('rejects when no app handles the URL', async () => {
    openURL.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(linkService.openUrl('geo:0,0')).rejects.toThrow('No Activity found');
  });

  it('opens the app’s settings', async () => {
    await linkService.openSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('hapticsService', () => {
  it('plays selection feedback', () => {
    hapticsService.playSelection();

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('plays success feedback', () => {
    hapticsService.playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});
