import { runMainJob } from '../support/mainJob';

import { defineCapture } from './capture';

defineCapture('main job', async ({ openPhone, captureScreen }) => {
  await runMainJob(openPhone, captureScreen);
});
