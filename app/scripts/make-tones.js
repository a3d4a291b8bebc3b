// Writes the two notification tones. After a change, also raise the channel IDs in
// platform/notificationGateway.js: Android keeps a channel's first sound for good.
const fs = require('node:fs');
const path = require('node:path');
const { Buffer } = require('node:buffer');

const RATE = 22050;

// They differ in rhythm, pitch and timbre, so that they can be told apart in a loud store.
const TONES = {
  // Two bursts of three hard, high beeps.
  critical: {
    peak: 0.95,
    harmonics: [1, 0, 0.45, 0, 0.2],
    notes: [0, 0.16, 0.32, 0.72, 0.88, 1.04].map((start, index) => ({
      start,
      seconds: 0.12,
      hertz: index % 3 === 1 ? 1047 : 1480,
      decay: 0,
    })),
  },
  // A soft chime that rises by a fourth.
  routine: {
    peak: 0.6,
    harmonics: [1, 0.25],
    notes: [
      { start: 0, seconds: 0.6, hertz: 587, decay: 7 },
      { start: 0.18, seconds: 0.7, hertz: 784, decay: 6 },
    ],
  },
};

function render({ peak, harmonics, notes }) {
  const length = Math.max(...notes.map(({ start, seconds }) => start + seconds));
  const samples = new Float64Array(Math.ceil(length * RATE) + 1);
  for (const { start, seconds, hertz, decay } of notes) {
    for (let i = 0; i < seconds * RATE; i++) {
      const time = i / RATE;
      // The 8 ms ramps keep the edges from clicking.
      const level = Math.min(1, time / 0.008, (seconds - time) / 0.008) * Math.exp(-decay * time);
      const wave = (sum, gain, n) => sum + gain * Math.sin(2 * Math.PI * hertz * (n + 1) * time);
      samples[Math.floor(start * RATE) + i] += level * harmonics.reduce(wave, 0);
    }
  }
  const loudest = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return Int16Array.from(samples, (sample) => Math.round((sample / loudest) * peak * 32767));
}

/** 16-bit mono PCM, which both iOS and Android take as a notification sound. */
function toWav(samples) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(RATE, 24);
  header.writeUInt32LE(RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, tone] of Object.entries(TONES)) {
  fs.writeFileSync(path.resolve(__dirname, `../assets/sounds/${name}.wav`), toWav(render(tone)));
}
