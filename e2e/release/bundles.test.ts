import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { it } from 'node:test';

import { exportNativeBundle } from '../support/native-export';

for (const platform of ['ios', 'android'] as const) {
  it(`exports a production ${platform} bundle whose own modules all come from src`, () => {
    const { sourceMapPath } = exportNativeBundle(platform);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));

    assert.ok(sources.includes('/src/app/_layout.tsx'), 'sources are relative to the repository');
    assert.deepEqual(
      sources.filter((source) =>
        /^\/(dev|test|e2e|benchmarks|scripts)\/|^\/src\/.*\.test\./.test(source),
      ),
      [],
    );
  });
}
