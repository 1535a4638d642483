// A process for one photo: reads an image, and writes an upright JPEG with no metadata. It is plain
// JavaScript so that Node runs it from the sources as it does from the build.
import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';

const { megapixels, memoryMegabytes, storedSide, exitCodes } = JSON.parse(process.argv[2]);

// The work is on other threads, so this one is free to watch it.
setInterval(() => {
  if (process.memoryUsage.rss() > memoryMegabytes * 2 ** 20) process.kill(process.pid, 'SIGKILL');
}, 10).unref();

// Even reading a header runs that format's parser, so only these three may run.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
sharp.concurrency(1);

try {
  const image = sharp(await buffer(process.stdin), { limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > megapixels * 1e6) process.exit(exitCodes.tooLarge);
  process.stdout.write(
    await image
      .autoOrient()
      .resize(storedSide, storedSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer(),
  );
} catch {
  process.exitCode = exitCodes.notAPhoto;
}
