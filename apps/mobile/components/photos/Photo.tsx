import { attachmentUrl } from '@ovens/domain';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';
import { Icon } from '@/components/common';
import { SIGNATURE } from '@/constants/theme';
import { useLink } from '@/hooks/useRecords';
import { useWords } from '@/hooks/useWords';
import { photoFiles } from '@/platform/photo-files';
import { carriedPath } from '@/service/carried-photos';
import { bearer } from '@/service/http';
import { pathOf } from '@/service/photos';
import { isOffline, useQueue } from '@/store/queue';

interface PhotoProps {
  id: string;
  thumb?: boolean;
  style: StyleProp<ImageStyle>;
  /** What to show in place of the usual icon while there is no picture. */
  instead?: ReactNode;
}

/** The phone's own copy if it has one, or else the server's. */
export function Photo({ id, thumb, style, instead }: PhotoProps) {
  const { credentials, folder } = useLink();
  const { t } = useWords();
  const offline = useQueue(isOffline);
  const [failed, setFailed] = useState<unknown>(null);
  const { data: source } = useQuery({
    queryKey: ['photo', id, thumb],
    staleTime: Infinity,
    refetchInterval: ({ state }) => (state.error && !offline ? 10_000 : false),
    async queryFn() {
      const uri = (await photoFiles.uriOf(pathOf(folder, id))) ?? (await photoFiles.uriOf(carriedPath(folder, id)));
      const url = `${credentials.server}${attachmentUrl(id)}${thumb ? '?size=thumb' : ''}`;
      return uri ? { uri } : photoFiles.remote(url, bearer(credentials));
    }
  });
  if (source && failed !== offline) {
    return (
      <Image
        accessibilityLabel={t('photos.photo')}
        source={source}
        style={[style, thumb && styles.paper]}
        resizeMode={thumb ? 'cover' : 'contain'}
        onError={() => setFailed(offline)}
      />
    );
  }
  return (
    <View style={[style, styles.absent]}>
      {instead ?? <Icon name={offline ? 'cloud-off-outline' : 'image-outline'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // A dark drawing on a transparent PNG would vanish into the dark theme.
  paper: { backgroundColor: SIGNATURE.paper },
  absent: { alignItems: 'center', justifyContent: 'center' }
});
