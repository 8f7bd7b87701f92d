import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesProvider';
import { fontAssets } from '@/theme/fonts';

const FACES = [
  { weights: '100 500', asset: fontAssets.Nunito_500Medium },
  { weights: '600 900', asset: fontAssets.Nunito_700Bold },
];

/**
 * Returns the app's text font as `@font-face` rules, because a web view runs in another process
 * and has only the system's fonts. Undefined while loading.
 */
export function useFontFaces(): string | undefined {
  const { files } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['fontFaces'],
    gcTime: Infinity,
    queryFn: async () => {
      const rules = FACES.map(async ({ weights, asset }) => {
        const url = `data:font/ttf;base64,${await files.readAssetBase64(asset)}`;
        return `@font-face { font-family: 'Braid Text'; font-weight: ${weights}; src: url(${url}); }`;
      });
      return (await Promise.all(rules)).join('\n');
    },
  });
  // Mail stays readable in the system font.
  return isError ? '' : data;
}
