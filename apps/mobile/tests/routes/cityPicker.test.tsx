import { screen } from '@testing-library/react-native';

import { fillInput, pressControl } from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('the city picker', () => {
  it('leads to Home for the chosen city', async () => {
    await renderApp({ city: null });

    await fillInput('Search cities', 'montevideo uruguay');
    await pressControl(/Uruguay/);

    expect(await screen.findByText(/Everything Montevideo/)).toBeOnTheScreen();
  });

  it('chooses the city of the device’s position', async () => {
    const services = await renderApp({ city: null });
    services.location.result = { status: 'granted', position: { lat: 41.92, lng: -87.65 } };

    await pressControl('Use my location');

    expect(await screen.findByText(/Everything Chicago/)).toBeOnTheScreen();
  });

  it('falls back to the list when location is denied', async () => {
    await renderApp({ city: null });

    await pressControl('Use my location');

    expect(await screen.findByText('Choose your city from the list instead.')).toBeOnTheScreen();
  });

  it('continues to a deep link after the first choice', async () => {
    await renderApp({ city: null, path: '/categories' });

    await fillInput('Search cities', 'montevideo uruguay');
    await pressControl(/Uruguay/);

    expect(await screen.findByText('All categories')).toBeOnTheScreen();
  });
});
