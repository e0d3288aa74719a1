const SAMPLE_RATE_HZ = 8000;
const JITTER_BUFFER_SECONDS = 0.08;
const MAX_SAMPLE_VALUE = 32_768;

/** Plays what the visitor hears, until the returned function is called. */
export function playPanelAudio(panelPath: string): () => void {
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  const eventSource = new EventSource(`${panelPath}/audio`);
  let nextStartTime = 0;

  eventSource.onmessage = ({ data }) => {
    const samples = Float32Array.from(
      JSON.parse(data) as number[],
      (sample) => sample / MAX_SAMPLE_VALUE,
    );
    const buffer = audioContext.createBuffer(1, samples.length, SAMPLE_RATE_HZ);
    buffer.copyToChannel(samples, 0);
    const source = new AudioBufferSourceNode(audioContext, { buffer });
    source.connect(audioContext.destination);
    if (nextStartTime < audioContext.currentTime) {
      nextStartTime = audioContext.currentTime + JITTER_BUFFER_SECONDS;
    }
    source.start(nextStartTime);
    nextStartTime += buffer.duration;
  };

  return () => {
    eventSource.close();
    void audioContext.close();
  };
}
