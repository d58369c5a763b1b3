import { assertOnlyShippedModules } from './releaseModules';

describe('assertOnlyShippedModules', () => {
  it.each(['/dev/fakes/FakePushGateway.ts', 'dev/fakes/FakePushSender.ts', '/test/builders/a.ts'])(
    'rejects a bundle that contains %s',
    (modulePath) => {
      expect(() =>
        assertOnlyShippedModules('ios', '/index.tsx', ['/index.tsx', modulePath]),
      ).toThrow(`The ios bundle contains ${modulePath}`);
    },
  );

  it("accepts a package's own dev directory", () => {
    const modulePaths = ['/index.tsx', '/node_modules/expo/src/dev/tools.ts'];

    expect(() => assertOnlyShippedModules('ios', '/index.tsx', modulePaths)).not.toThrow();
  });

  it('rejects a module list without the entry point', () => {
    expect(() => assertOnlyShippedModules('ios', '/index.tsx', [])).toThrow(
      'does not list its entry point',
    );
  });
});
