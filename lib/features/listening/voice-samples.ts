import { resolveOcrLanguage, type OcrLanguage } from '@/lib/ocr/languages';

const SAMPLE_TEXTS: Record<OcrLanguage, string> = {
  en: 'Hello. I can read your book aloud.',
  de: 'Hallo. Ich kann dir dein Buch vorlesen.',
  es: 'Hola. Puedo leer tu libro en voz alta.',
  fr: 'Bonjour. Je peux lire votre livre à voix haute.',
  it: 'Ciao. Posso leggere il tuo libro ad alta voce.',
  nl: 'Hallo. Ik kan je boek voorlezen.',
  pl: 'Dzień dobry. Mogę przeczytać twoją książkę na głos.',
  pt: 'Olá. Posso ler o seu livro em voz alta.',
  vi: 'Xin chào. Tôi có thể đọc sách cho bạn nghe.',
  tr: 'Merhaba. Kitabınızı sesli okuyabilirim.',
  el: 'Γεια σας. Μπορώ να σας διαβάσω το βιβλίο σας.',
  bg: 'Здравейте. Мога да прочета книгата ви на глас.',
  ru: 'Здравствуйте. Я могу прочитать вашу книгу вслух.',
  uk: 'Вітаю. Я можу прочитати вашу книжку вголос.',
  hi: 'नमस्ते। आइए, आपकी किताब सुनते हैं।',
  ko: '안녕하세요. 책을 소리 내어 읽어 드릴게요.',
  ja: 'こんにちは。あなたの本を読み上げます。',
  'zh-Hans': '你好。我可以为你朗读这本书。',
};

export function getSampleText(language: string): string {
  return SAMPLE_TEXTS[resolveOcrLanguage(language)];
}
