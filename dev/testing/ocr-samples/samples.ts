import path from 'node:path';

import type { OcrLanguage } from '@/lib/ocr/languages';

/** The printed lines of each language's sample image. */
export const SAMPLE_LINES: Record<OcrLanguage, string[]> = {
  en: [
    'The baker opened her shop before dawn, while',
    'the square was still quiet. By seven o’clock she',
    'had sold 48 loaves and a tray of ginger biscuits.',
  ],
  de: [
    'Die Bäckerin öffnete ihren Laden früh am Morgen,',
    'als die Straße noch ruhig war. Um sieben Uhr hatte',
    'sie schon 48 Brote und süßen Kuchen verkauft.',
  ],
  es: [
    'La panadera abrió su pequeña tienda al amanecer,',
    'cuando la plaza aún dormía. ¿Quién llegó primero?',
    'Un niño que compró pan y azúcar para su mamá.',
  ],
  fr: [
    'La boulangère ouvrit sa boutique dès le matin,',
    'quand la place était déserte. Un garçon acheta',
    'du pain, un gâteau et de la crème pour la fête.',
  ],
  it: [
    'La fornaia aprì il negozio molto presto, perché',
    'la città era già sveglia. Alle sette non restava più',
    'pane, però il caffè della piazza era ancora chiuso.',
  ],
  nl: [
    'De bakker opende haar winkel vroeg in de ochtend,',
    'toen het plein nog stil was. Om zeven uur had zij',
    'al 48 broden en een schaal met koekjes verkocht.',
  ],
  pl: [
    'Piekarka otworzyła swój sklep przed świtem, gdy',
    'rynek był jeszcze pusty. Każdy mógł kupić gorące',
    'bułki, więc kolejka rosła przez cały dzień.',
  ],
  pt: [
    'A padeira abriu a loja de manhã cedo, quando',
    'a praça ainda dormia. Às sete horas já não havia',
    'pão, e três crianças esperavam pelo café da avó.',
  ],
  vi: [
    'Người thợ làm bánh mở cửa hàng từ sáng sớm,',
    'khi đường phố còn yên tĩnh. Đến bảy giờ, bà đã',
    'bán hết bánh mì cho những người trong làng.',
  ],
  tr: [
    'Fırıncı dükkanını güneş doğmadan önce açtı,',
    'çünkü meydan henüz sessizdi. İlk müşterisi küçük',
    'bir çocuktu ve sıcak ekmeği evine götürdü.',
  ],
  el: [
    'Η γυναίκα άνοιξε το μαγαζί της νωρίς το πρωί,',
    'όταν η πλατεία ήταν ακόμη ήσυχη. Μέχρι τις επτά',
    'είχε πουλήσει όλο το ψωμί και τα κουλούρια.',
  ],
  bg: [
    'Хлебарката отвори магазина си преди изгрев,',
    'когато площадът беше още тих. До седем часа',
    'тя вече беше продала всички топли хлябове.',
  ],
  ru: [
    'Хозяйка открыла свою булочную до рассвета,',
    'когда площадь была пустой. К семи часам она',
    'уже продала весь свежий хлеб и печенье.',
  ],
  uk: [
    'Господиня відчинила свою пекарню на світанку,',
    'коли площа була ще тихою. Її хліб є найкращим',
    'у місті, тому черга стояла до самого вечора.',
  ],
  hi: [
    'सुबह होने से पहले उसने अपनी दुकान खोली।',
    'उस समय बाजार में कोई नहीं था और हवा ठंडी थी।',
    'सात बजे तक सारी रोटियां बिक चुकी थीं।',
  ],
  ko: [
    '빵집 주인은 해가 뜨기 전에 가게 문을 열었다.',
    '광장은 아직 조용했고 거리에는 사람이 없었다.',
    '아침 일곱 시가 되자 빵이 모두 팔렸다.',
  ],
  ja: [
    'パン屋の主人は夜明け前に店を開けました。',
    '広場はまだ静かで、通りには誰もいません。',
    '朝の七時にはパンが全部売れていました。',
  ],
  'zh-Hans': [
    '面包店的主人在天亮以前就开了门。',
    '广场上还很安静，街道上没有一个人。',
    '到了早上七点，所有的面包都卖完了。',
  ],
};

export function getSampleImagePath(language: OcrLanguage): string {
  return path.join(__dirname, `${language}.png`);
}
