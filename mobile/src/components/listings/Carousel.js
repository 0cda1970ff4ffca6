import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { corners } from '../../theme';
import { Row, Stack } from '../layout';
import { IconButton, Quiet } from '../ui';
import { Photo } from '../ui/Photo';

const FRAME = {
  aspectRatio: 4 / 5,
  borderRadius: corners.card,
  overflow: 'hidden',
};

export function Carousel({ urls, label }) {
  const scroller = useRef();
  const [width, setWidth] = useState(0);
  const [index, setIndex] = useState(0);
  const show = (wanted) => scroller.current.scrollTo({ x: wanted * width });
  // Slides of no width share one snap point, and WebKit settles on any of them.
  const slides = width > 0 ? urls : [];
  if (urls.length === 0) return null;

  return (
    <Stack gap={8}>
      <View
        style={FRAME}
        // A covered screen measures 0, and must keep its place.
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
      >
        <ScrollView
          ref={scroller}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) =>
            setIndex(Math.round(nativeEvent.contentOffset.x / (width || 1)))
          }
        >
          {slides.map((url, place) => (
            <Photo
              key={url}
              url={url}
              fit="contain"
              label={`${label}, photo ${place + 1}`}
              style={{ width, height: width / FRAME.aspectRatio }}
            />
          ))}
        </ScrollView>
      </View>
      {urls.length > 1 && (
        <Row spread>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => show(index - 1)}
          />
          <Quiet>{`${index + 1} of ${urls.length}`}</Quiet>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === urls.length - 1}
            onPress={() => show(index + 1)}
          />
        </Row>
      )}
    </Stack>
  );
}
