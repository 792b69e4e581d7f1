import Ionicons from '@expo/vector-icons/Ionicons';
import type { KioskGuide, Language } from '@porchlight/api-client';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { createRef, useState } from 'react';
import { View } from 'react-native';

import {
  getImageKey,
  type GuideImageProps,
  type GuidePage,
  GuideView,
  type GuideViewHandle,
  HOME_PAGE,
  type RemoteKey,
} from '.';
import {
  buildGuide,
  buildOccasion,
  buildPhoto,
  buildPlace,
  buildSection,
  buildTranslation,
} from './test-support/build-guide';

const MONDAY_NOON = Date.parse('2027-05-03T12:00:00Z');
const guideView = createRef<GuideViewHandle>();

const welcome = buildSection({ kind: 'welcome', title: 'Welcome to Lagos', body: 'Come in.' });
const wifi = buildSection({ kind: 'wifi', wifiSsid: 'CasaAzul', wifiPassword: 'sardinha' });
const rules = buildSection({
  kind: 'rules',
  items: ['No smoking'],
  translations: { de: buildTranslation({ items: ['Nicht rauchen'] }) },
});

function LabelledImage({ source, fit }: GuideImageProps) {
  return <View aria-label={`${getImageKey(source)} ${fit}`} />;
}

function TestTv({
  guide,
  initialPage = HOME_PAGE,
}: {
  guide: KioskGuide;
  initialPage?: GuidePage;
}) {
  const [page, setPage] = useState(initialPage);
  const [language, setLanguage] = useState<Language>('en');
  return (
    <GuideView
      ref={guideView}
      guide={guide}
      now={MONDAY_NOON}
      language={language}
      onLanguageChange={setLanguage}
      page={page}
      onPageChange={setPage}
      ImageComponent={LabelledImage}
    />
  );
}

function pressKeys(...keys: RemoteKey[]) {
  keys.forEach((key) => act(() => guideView.current?.pressKey(key)));
}

const getHeading = (name: string) => screen.getByRole('heading', { name });
const queryImage = (label: string) =>
  screen.queryByLabelText(label, { includeHiddenElements: true });

beforeAll(() => Ionicons.loadFont());
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('home', () => {
  it('shows the Wi-Fi password and its QR code', () => {
    render(<TestTv guide={buildGuide({ sections: [wifi] })} />);

    expect(screen.getByText('sardinha')).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Wi-Fi QR code' })).toBeOnTheScreen();
  });

  it('omits the QR code when the host turned it off', () => {
    render(<TestTv guide={buildGuide({ sections: [{ ...wifi, showQr: false }] })} />);

    expect(screen.queryByRole('img', { name: 'Wi-Fi QR code' })).toBeNull();
  });

  it('shows nothing of a hidden section, even when asked for its page', () => {
    const guide = buildGuide({ sections: [{ ...wifi, visible: false }] });
    render(<TestTv guide={guide} initialPage={{ name: 'section', itemId: wifi.id }} />);

    expect(screen.queryByText('sardinha')).toBeNull();
  });

  it('greets the guest when the guide is empty', () => {
    render(<TestTv guide={buildGuide()} />);

    expect(getHeading('Welcome')).toBeOnTheScreen();
  });

  it("shows the time in the property's time zone", () => {
    render(<TestTv guide={buildGuide({}, { timeZone: 'America/New_York' })} />);

    expect(screen.getByText('08:00')).toBeOnTheScreen();
  });

  it('uses the cover photo as the backdrop when there is no welcome photo', () => {
    render(<TestTv guide={buildGuide({}, { coverPhotoId: 'cover' })} />);

    expect(queryImage('photo/full/cover cover')).not.toBeNull();
  });

  it('opens a long welcome in full by remote control', () => {
    const body = `${'A long story. '.repeat(50)}\n\nThe end.`;
    render(<TestTv guide={buildGuide({ sections: [{ ...welcome, body }, wifi] })} />);

    pressKeys('up', 'select');

    expect(screen.getByText('The end.')).toBeOnTheScreen();
  });
});

describe('an active occasion', () => {
  const guide = buildGuide({ sections: [welcome, wifi], occasions: [buildOccasion({})] });

  it('replaces the welcome text and leaves the Wi-Fi on the screen', () => {
    render(<TestTv guide={guide} />);

    expect(getHeading('Happy birthday!')).toBeOnTheScreen();
    expect(screen.getByText('sardinha')).toBeOnTheScreen();
  });

  it('keeps the welcome text reachable from the menu', async () => {
    render(<TestTv guide={guide} />);

    await userEvent.press(screen.getByRole('button', { name: 'Welcome' }));

    expect(screen.getByText('Come in.')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('returns to the menu entry that opened a page', () => {
    render(<TestTv guide={buildGuide({ sections: [wifi, rules] })} />);

    pressKeys('right', 'select', 'back', 'select');

    expect(getHeading('House rules')).toBeOnTheScreen();
  });

  it('keeps the focus on its entry when another is added before it', () => {
    const checkout = buildSection({ kind: 'checkout', body: 'By 11:00' });
    render(<TestTv guide={buildGuide({ sections: [wifi, checkout] })} />);
    pressKeys('right');

    screen.rerender(<TestTv guide={buildGuide({ sections: [wifi, rules, checkout] })} />);
    pressKeys('select');

    expect(getHeading('Check-out')).toBeOnTheScreen();
  });

  it('shows the home screen when the open section is deleted', () => {
    render(<TestTv guide={buildGuide({ sections: [welcome, rules] })} />);
    pressKeys('select');

    screen.rerender(<TestTv guide={buildGuide({ sections: [welcome] })} />);

    expect(getHeading('Welcome to Lagos')).toBeOnTheScreen();
  });

  it('reaches the language menu above the content menu', () => {
    render(<TestTv guide={buildGuide({ sections: [wifi, rules] })} />);

    pressKeys('up', 'select');

    expect(getHeading('Language')).toBeOnTheScreen();
  });

  it('switches labels and content to the language that the guest taps', async () => {
    render(<TestTv guide={buildGuide({ sections: [rules] })} />);

    await userEvent.press(screen.getByRole('button', { name: 'English' }));
    await userEvent.press(screen.getByRole('button', { name: 'Deutsch' }));
    await userEvent.press(screen.getByRole('button', { name: 'Hausregeln' }));

    expect(screen.getByText('Nicht rauchen')).toBeOnTheScreen();
  });
});

describe('Nearby', () => {
  const manyPlaces = Array.from({ length: 200 }, (_, index) =>
    buildPlace({ name: `Place ${index}`, category: index === 150 ? 'park' : 'restaurant' }),
  );

  it("shows a place's rating, distance and hours for today", () => {
    const place = buildPlace({ name: 'Café', rating: 4.7, hours: ['Mo 09:00-18:00'] });
    render(<TestTv guide={buildGuide({ places: [place] })} initialPage={{ name: 'nearby' }} />);

    expect(screen.getByText('4.7 · Restaurant · 360 m')).toBeOnTheScreen();
    expect(screen.getByText('Today 09:00–18:00')).toBeOnTheScreen();
  });

  it.each(['nearby', 'place'] as const)('credits the data source on the %s page', (name) => {
    const place = buildPlace({ name: 'Café', attribution: '© OpenStreetMap contributors' });
    render(
      <TestTv guide={buildGuide({ places: [place] })} initialPage={{ name, itemId: place.id }} />,
    );

    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('renders only a few of 200 places', () => {
    render(<TestTv guide={buildGuide({ places: manyPlaces })} initialPage={{ name: 'nearby' }} />);

    expect(screen.getAllByRole('button', { name: /^Place/ }).length).toBeLessThan(15);
  });

  it('filters by category by remote control', () => {
    render(<TestTv guide={buildGuide({ places: manyPlaces })} initialPage={{ name: 'nearby' }} />);

    pressKeys('up', 'right', 'right', 'down', 'select');

    expect(getHeading('Place 150')).toBeOnTheScreen();
  });

  it("shows the host's own photo before the provider's", () => {
    const place = buildPlace({ name: 'Café', photoId: 'own', photoRefs: ['provider'] });
    render(<TestTv guide={buildGuide({ places: [place] })} initialPage={{ name: 'nearby' }} />);

    expect(queryImage('photo/thumbnail/own cover')).not.toBeNull();
  });
});

describe('the slideshow', () => {
  const photos = [
    buildPhoto({ id: 'kitchen', caption: 'The kitchen' }),
    buildPhoto({ id: 'roof', caption: 'The roof' }),
  ];

  it('advances by itself', () => {
    render(<TestTv guide={buildGuide({ photos })} initialPage={{ name: 'photos' }} />);

    act(() => jest.advanceTimersByTime(8000));

    expect(screen.getByText('The roof')).toBeOnTheScreen();
  });

  it('keeps the previous photo under the one that fades in', () => {
    render(<TestTv guide={buildGuide({ photos })} initialPage={{ name: 'photos' }} />);

    pressKeys('right');

    expect(queryImage('photo/full/kitchen contain')).not.toBeNull();
    expect(queryImage('photo/full/roof contain')).not.toBeNull();
  });
});
