import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { AdBanner } from '../../../src/platform/native/AdBanner';

const mockRequest = jest.fn();
jest.mock('@d11/react-native-fast-image', () => 'FastImage');
jest.mock('../../../src/context/ServicesContext', () => ({
  useServices: () => ({ api: { request: mockRequest } }),
}));
jest.mock('../../../src/hooks/useErrorHandler', () => ({ useErrorHandler: () => jest.fn() }));
jest.mock('../../../src/hooks/useIsOnline', () => ({ useIsOnline: () => true }));

const BANNER = {
  imageUrl: 'https://api.test/image',
  targetUrl: 'https://shop.test',
  altText: 'Sleeves',
};
const IMAGE_PROPS = { resizeMode: 'cover' };

async function renderBanner() {
  const client = new QueryClient({
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={client}>
      <AdBanner />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(client.isFetching()).toBe(0));
}

test('renders nothing when the server has no banner', async () => {
  mockRequest.mockResolvedValue({ banner: null });

  await renderBanner();

  expect(screen.toJSON()).toBeNull();
});

test('renders nothing when the request fails', async () => {
  mockRequest.mockRejectedValue(new Error('Network request failed'));

  await renderBanner();

  expect(screen.toJSON()).toBeNull();
});

test('stays outside the layout until the image has loaded', async () => {
  mockRequest.mockResolvedValue({ banner: BANNER });

  await renderBanner();

  expect(await screen.findByRole('link', { includeHiddenElements: true })).toHaveStyle({
    position: 'absolute',
    opacity: 0,
  });
});

test('a loaded banner opens its target', async () => {
  mockRequest.mockResolvedValue({ banner: BANNER });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderBanner();
  const image = await waitFor(() => screen.UNSAFE_getByProps(IMAGE_PROPS));

  act(() => image.props.onLoad());
  fireEvent.press(screen.getByRole('link', { name: 'Advertisement: Sleeves' }));

  expect(openUrl).toHaveBeenCalledWith(BANNER.targetUrl);
});
