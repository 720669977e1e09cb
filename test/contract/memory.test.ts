import { MemoryProvider } from '../fakes/memory-provider';
import { describeStorageContract } from './storage-contract';

const PIECE_BYTES = 4096;
const provider = new MemoryProvider({ pieceBytes: PIECE_BYTES, hasLinks: true });

describeStorageContract(
  'memory',
  () => ({
    openConnection: () => provider.openConnection(),
    setFault: (fault) => (provider.fault = fault),
    async fetchLink(url) {
      const object = provider.objects.get(provider.links.get(url));
      return new Response(object?.bytes, { status: object ? 200 : 404 });
    },
  }),
  { pieceBytes: PIECE_BYTES, hasLinks: true },
);
