import { defineCapture } from './capture';
import { runMainJob } from '../support/mainJob';

defineCapture('main job', async ({ openPhone, captureScreen }) => {
  await runMainJob(openPhone, captureScreen);
});
