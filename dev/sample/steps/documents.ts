import type { Engine } from '../../../src/services/engine';
import { drawLandscape } from '../drawing/landscapes';
import { drawScannedPage, drawSign } from '../drawing/printed-text';
import { createJpegFile } from '../formats/jpeg';
import { createDocx, createXlsx } from '../formats/office';
import { createPdf, createScannedPdf } from '../formats/pdf';
import { CAMERA_FOLDER_PATH, formatCaptureTime, parseCaptureTime } from '../photo-list';
import { addSampleFiles, type SampleFile } from '../sample-file';

// For search, each of these words occurs inside exactly one file: kingfisher (the photo), marmot
// (the PDF), dishwasher (the scanned PDF), cardamom (docx), allotment (xlsx) and telescope (text).

const SIGN_CAPTURE_TIME = formatCaptureTime(45, '09:50', '+01:00');

function createItinerary(): Promise<BlobPart> {
  return createPdf([
    {
      heading: 'Three days in the Dolomites',
      picture: drawLandscape({ subject: 'lake', palette: 'noon', seed: 8 }),
      paragraphs: [
        'A circular walk of 38 km, with two nights in mountain huts.',
        'Day 1. Take the early bus to the lake and follow the east shore. The path climbs through larch woods to the first hut in about five hours.',
      ],
    },
    {
      heading: 'Over the pass',
      picture: drawLandscape({ subject: 'peaks', palette: 'dawn', seed: 9 }),
      paragraphs: [
        'Day 2. Leave at sunrise to cross the pass before the afternoon storms. Listen for a marmot on the high meadow.',
        'Day 3. A gentle descent along the stream leads back to the bus stop.',
      ],
    },
    {
      heading: 'Before we go',
      paragraphs: [
        'Book both huts and bring cash.',
        'Download the maps, as the valley has no signal.',
        'Check the forecast the evening before.',
      ],
    },
  ]);
}

const FILES: SampleFile[] = [
  {
    folderPath: 'Documents',
    name: 'Hiking itinerary.pdf',
    daysAgo: 140,
    isStarred: true,
    createContent: createItinerary,
  },
  {
    folderPath: 'Documents/Home 🏡',
    name: 'Warranty scan.pdf',
    daysAgo: 21,
    createContent: () =>
      createScannedPdf(
        drawScannedPage([
          'Certificate of Warranty',
          'This dishwasher is covered for five years',
          'from the date of purchase.',
          '',
          'Parts and labour are included.',
          'Keep this page with your receipt.',
        ]),
      ),
  },
  {
    folderPath: 'Documents/Home 🏡',
    name: 'Household budget.xlsx',
    daysAgo: 4,
    isStarred: true,
    createContent: () =>
      createXlsx([
        ['Item', 'Per month'],
        ['Rent', 940],
        ['Groceries', 320],
        ['Allotment', 12],
      ]),
  },
  {
    folderPath: 'Documents',
    name: 'Sunday buns 🥐.docx',
    daysAgo: 17,
    createContent: () =>
      createDocx([
        'Sunday buns',
        'Warm the milk with the butter and a spoonful of crushed cardamom.',
        'Knead in the flour, yeast and sugar, leave for an hour, then bake for ten minutes.',
      ]),
  },
  {
    folderPath: 'Documents',
    name: 'Weekend ideas.txt',
    daysAgo: 6,
    createContent: () =>
      'Weekend ideas\n\nCycle to the coast.\nBorrow a telescope for the next new moon.\nPlant the tulips.\n',
  },
  {
    folderPath: 'Documents',
    name: 'ملاحظات الرحلة.txt',
    daysAgo: 79,
    createContent: () => 'وصلنا إلى وادي رم قبل الغروب.\nكانت السماء مليئة بالنجوم.\n',
  },
  {
    folderPath: 'Documents',
    name: 'רשימת קניות.txt',
    daysAgo: 28,
    createContent: () => 'לחם\nעגבניות\nשמן זית\n',
  },
  {
    folderPath: 'Documents',
    name: '旅行メモ.txt',
    daysAgo: 52,
    createContent: () => '春になったら京都で桜を見たい。\n',
  },
  {
    folderPath: CAMERA_FOLDER_PATH,
    name: 'IMG_1986.jpg',
    media: parseCaptureTime(SIGN_CAPTURE_TIME),
    createContent() {
      const sign = drawSign(['Kingfisher Trail', 'Waterfall 2 km', 'Summit 5 km']);
      return createJpegFile(this.name, sign, SIGN_CAPTURE_TIME);
    },
  },
];

export function addDocuments(engine: Engine): Promise<void> {
  return addSampleFiles(engine, FILES);
}
