import { act, render } from '@testing-library/react-native';
import type { Ref } from 'react';
import type { TextReaderProps } from '../../../../src/platform/camera';
import { TextReader } from '../../../../src/platform/native/textReader/TextReader';

interface CameraProps {
  ref: Ref<unknown>;
  outputs: { onFrame(frame: unknown): void }[];
  onStarted(): void;
  onStopped(): void;
}

const mockScanText = jest.fn();
const mockController = {
  minZoom: 1,
  maxZoom: 4,
  device: { hasTorch: true },
  setZoom: jest.fn(async () => {}),
  setTorchMode: jest.fn(async () => {}),
};
let mockCameraProps: CameraProps;

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useFrameOutput: (options: unknown) => options,
  Camera(props: CameraProps) {
    mockCameraProps = props;
    Object.assign(props.ref as object, { current: { controller: mockController } });
    return null;
  },
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({
  useTextRecognition: () => ({ scanText: mockScanText }),
}));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (callback: (...values: unknown[]) => void, ...values: unknown[]) =>
    callback(...values),
}));

function renderReader(overrides: Partial<TextReaderProps> = {}) {
  const props = {
    isActive: true,
    isTorchOn: false,
    zoom: 1,
    onFrame: jest.fn(),
    onError: jest.fn(),
  };
  render(<TextReader {...props} {...overrides} />);
  act(() => mockCameraProps.onStarted());
  return props;
}

function deliverFrame(lineText: string, dispose = jest.fn()) {
  const lineFrame = { boundingCenterX: 200, boundingCenterY: 100, width: 100, height: 20 };
  mockScanText.mockReturnValue({ blocks: [{ lines: [{ lineText, lineFrame }] }] });
  mockCameraProps.outputs[0]?.onFrame({ width: 1920, height: 1080, dispose });
}

beforeEach(() => jest.clearAllMocks());

test('reports a new reading as an upright frame', () => {
  const { onFrame } = renderReader();
  deliverFrame('Left from the previous session');

  deliverFrame('Opt');

  expect(onFrame).toHaveBeenLastCalledWith({
    width: 1080,
    height: 1920,
    lines: [{ text: 'Opt', x: 150, y: 90, width: 100, height: 20 }],
  });
});

test('reports nothing while inactive', () => {
  const { onFrame } = renderReader({ isActive: false });

  deliverFrame('Shock');
  deliverFrame('Opt');

  expect(onFrame).not.toHaveBeenCalled();
});

test('disposes of the camera frame when recognition throws', () => {
  renderReader();
  const dispose = jest.fn();
  mockScanText.mockImplementationOnce(() => {
    throw new Error('recognition failure');
  });

  expect(() => deliverFrame('Opt', dispose)).toThrow('recognition failure');
  expect(dispose).toHaveBeenCalledTimes(1);
});

test('clamps the zoom to the range of the lens', () => {
  renderReader({ zoom: 10 });

  expect(mockController.setZoom).toHaveBeenLastCalledWith(4);
});

test('turns the torch on again after the camera restarts', () => {
  renderReader({ isTorchOn: true });
  act(() => mockCameraProps.onStopped());
  mockController.setTorchMode.mockClear();

  act(() => mockCameraProps.onStarted());

  expect(mockController.setTorchMode).toHaveBeenCalledWith('on');
});
