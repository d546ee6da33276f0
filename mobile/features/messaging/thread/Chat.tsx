import { useEffect, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type FlatList } from 'react-native';
import { GiftedChat } from 'react-native-gifted-chat';
import { IconButton } from '@/components/IconButton';
import { makeStyles } from '@/theme/makeStyles';
import type { ChatLine } from './chatLines';
import { MessageLine } from './MessageLine';
import { useOlderMessages } from './useOlderMessages';

const FIRST_LINES = 20;
const AWAY_FROM_END_PX = 400;
const MEASURE_MS = 60;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };
const nothing = (): null => null;

type ListRef = ComponentProps<typeof GiftedChat<ChatLine>>['messagesContainerRef'];

interface ChatProps {
  lines: ChatLine[];
  foundSeq?: number;
  /** Without it, the thread opens at its first new message, or at its end. */
  openAtSeq?: number;
  /** Absent at the start of the thread. */
  loadOlder?: () => Promise<unknown>;
  /** Shown while there is no line. */
  empty: ReactNode;
  renderToolbar(showEnd: () => void): ReactElement;
}

/** Gifted Chat with the app's own lines and toolbar, so that days follow the company's zone and the app's language. */
export function Chat({ lines, foundSeq, openAtSeq, loadOlder, empty, renderToolbar }: ChatProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [list] = useState<{ current: FlatList<ChatLine> | null }>({ current: null });
  const [topInWindow, setTopInWindow] = useState(0);
  const [isMeasured, setMeasured] = useState(false);
  const [misses, setMisses] = useState(0);
  const [isAway, setAway] = useState(false);
  const older = useOlderMessages(loadOlder);
  const showEnd = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  const index = lines.findIndex((line) => (openAtSeq ? line.seq === openAtSeq : line.isFirstNew));
  const anchorId = lines[index]?._id;
  /** The thread goes to each anchor once, and then leaves scrolling to the reader. */
  const reachedId = useRef<ChatLine['_id']>(undefined);
  useEffect(() => {
    if (!isMeasured || index < 0 || reachedId.current === anchorId) return undefined;
    const timer = setTimeout(() => {
      reachedId.current = anchorId;
      list.current?.scrollToIndex({ index, viewPosition: 0.7, animated: false });
    }, MEASURE_MS);
    return () => clearTimeout(timer);
  }, [anchorId, index, isMeasured, list, misses]);

  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_left, top) => setTopInWindow(top))}
    >
      <GiftedChat<ChatLine>
        messages={lines}
        messagesContainerRef={list as ListRef}
        renderMessage={({ currentMessage: line }) => (
          <MessageLine line={line} isFound={!!foundSeq && line.seq === foundSeq} />
        )}
        renderDay={nothing}
        renderFooter={nothing}
        isDayAnimationEnabled={false}
        renderInputToolbar={renderToolbar(showEnd)}
        loadEarlierMessagesProps={older.props}
        renderLoadEarlier={older.render}
        renderChatFooter={() => (
          <>
            {lines.length === 0 && <View style={StyleSheet.absoluteFill}>{empty}</View>}
            {isAway && (
              <View style={styles.toEnd}>
                <IconButton icon="chevron-down" label={t('messaging.toEnd')} onPress={showEnd} />
              </View>
            )}
          </>
        )}
        keyboardAvoidingViewProps={{ keyboardVerticalOffset: topInWindow }}
        listProps={{
          testID: 'thread',
          tabIndex: 0,
          initialNumToRender: FIRST_LINES,
          onEndReachedThreshold: 1,
          maintainVisibleContentPosition: KEEP_PLACE,
          contentContainerStyle: styles.lines,
          onContentSizeChange: () => setMeasured(true),
          onScroll: ({ contentOffset }) => setAway(contentOffset.y > AWAY_FROM_END_PX),
          // The line is not laid out yet: go near it, which lays it out, then try again.
          onScrollToIndexFailed({ index, averageItemLength }) {
            list.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
            reachedId.current = undefined;
            setMisses(misses + 1);
          },
        }}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, shadow, space }) => ({
  fill: { flex: 1 },
  lines: { paddingVertical: space.md },
  toEnd: {
    position: 'absolute',
    right: space.lg,
    bottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadow.raised,
  },
}));
