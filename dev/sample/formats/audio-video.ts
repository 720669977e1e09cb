import {
  AudioBufferSource,
  BufferTarget,
  CanvasSource,
  Mp4OutputFormat,
  Output,
  WavOutputFormat,
  type OutputFormat,
} from 'mediabunny';
import { createDrawingContext } from '../../media/canvas';

const VIDEO_WIDTH = 480;
const VIDEO_HEIGHT = 270;
export const VIDEO_SECONDS = 4;
const FRAMES_PER_SECOND = 12;
const SAMPLE_RATE = 22_050;
const NOTE_SECONDS = 0.35;
const NOTE_DECAY_SECONDS = 1.4;

async function finalizeOutput(output: Output<OutputFormat, BufferTarget>) {
  await output.finalize();
  if (!output.target.buffer) throw new Error('The encoder produced no output');
  return output.target.buffer;
}

/** An MP4 that zooms slowly into `picture`. VP9, because not every Chromium build has H.264. */
export async function createVideo(picture: HTMLCanvasElement): Promise<BlobPart> {
  const context = createDrawingContext(VIDEO_WIDTH, VIDEO_HEIGHT);
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new CanvasSource(context.canvas, {
    codec: 'vp9',
    bitrate: 700_000,
    latencyMode: 'realtime',
  });
  output.addVideoTrack(source, { frameRate: FRAMES_PER_SECOND });
  await output.start();
  const frameCount = VIDEO_SECONDS * FRAMES_PER_SECOND;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const width = VIDEO_WIDTH * (1 + (0.25 * frameIndex) / frameCount);
    const height = (width * picture.height) / picture.width;
    context.drawImage(
      picture,
      (VIDEO_WIDTH - width) / 2,
      (VIDEO_HEIGHT - height) / 2,
      width,
      height,
    );
    await source.add(frameIndex / FRAMES_PER_SECOND, 1 / FRAMES_PER_SECOND);
  }
  return finalizeOutput(output);
}

function synthesizeMelody(midiNotes: number[]): Promise<AudioBuffer> {
  const durationSeconds = Math.ceil(midiNotes.length * NOTE_SECONDS + NOTE_DECAY_SECONDS);
  const context = new OfflineAudioContext(1, durationSeconds * SAMPLE_RATE, SAMPLE_RATE);
  midiNotes.forEach((midiNote, index) => {
    const startTime = index * NOTE_SECONDS;
    const frequency = 440 * 2 ** ((midiNote - 69) / 12);
    const oscillator = new OscillatorNode(context, { type: 'triangle', frequency });
    const envelope = new GainNode(context);
    envelope.gain
      .setValueAtTime(0, startTime)
      .linearRampToValueAtTime(0.3, startTime + 0.01)
      .exponentialRampToValueAtTime(0.001, startTime + NOTE_DECAY_SECONDS);
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + NOTE_DECAY_SECONDS);
  });
  return context.startRendering();
}

export async function createWav(midiNotes: number[]): Promise<BlobPart> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioBufferSource({ codec: 'pcm-s16' });
  output.addAudioTrack(source);
  await output.start();
  await source.add(await synthesizeMelody(midiNotes));
  return finalizeOutput(output);
}
