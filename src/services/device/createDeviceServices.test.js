import { createStandInServices } from '../../../dev/standIns/createStandInServices';
import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

function listMemberPaths(services) {
  return Object.entries(services).flatMap(([name, service]) => [
    name,
    ...Object.keys(service).map((memberName) => `${name}.${memberName}`),
  ]);
}

describe('createDeviceServices', () => {
  it('has no adapter member that the stand-ins lack', () => {
    const { keyValueStorage, ...adapters } = createDeviceServices();

    expect(listMemberPaths(createStandInServices())).toEqual(
      expect.arrayContaining(listMemberPaths(adapters)),
    );
  });
});
