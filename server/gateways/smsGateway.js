import axios from 'axios';

const TIMEOUT_MS = 10_000;

export function createSmsGateway(url) {
  return {
    async sendSms({ to, text }) {
      const signal = AbortSignal.timeout(TIMEOUT_MS);
      await axios.post(url, { to, text }, { signal, maxRedirects: 0 });
    },
  };
}
