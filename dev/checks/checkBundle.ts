// Checks everything about a release build that needs neither Xcode nor the Android SDK.
import { rmSync } from 'node:fs';
import { OUTPUT_DIRECTORY, PLATFORMS } from './buildTools';
import { checkAutolinking, checkCodegen, checkIosFonts } from './nativeProject';
import { checkReleaseBundle } from './releaseBundle';

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });

console.log(checkAutolinking());
console.log(checkCodegen());
console.log(checkIosFonts());
for (const platform of PLATFORMS) {
  console.log(checkReleaseBundle(platform));
}
