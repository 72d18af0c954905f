export type MessageCategory =
  "newsletter" | "loginCode" | "receipt" | "discussion" | "notification" | "personal";

interface ClassificationHeaders {
  senderAddress: string;
  subject: string;
  hasListUnsubscribe: boolean;
  listPost: string | null;
  autoSubmitted: string | null;
}

function joinPatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join("|"));
}

// Subject patterns match lower-case text without diacritics, in the interface's five languages.
const LOGIN_SUBJECT_PATTERN = joinPatterns([
  /\b(verification|security|log-?in|sign[- ]?in|confirmation|access|authentication|one[- ]time|2fa) (code|link|pin|pass(word|code))\b/,
  /\b\d{3}[ -]?\d{1,5} (is your|est votre|e o seu)\b/,
  /\b(your|votre|seu) .{0,30}(code|codigo|passcode|otp|pin)( is| est| e)? ?:? ?\d{3}[ -]?\d{1,5}\b/,
  /\b(reset|change) your .{0,30}password|\bpassword (reset|change)/,
  /\b(verify|confirm|activate) your .{0,30}(e-?mail|account|identity|subscription)/,
  /^(sign|log) ?in to |\bnew (sign-?in|log-?in)\b|\bsecurity alert\b|\bmagic link\b/,
  /\b(code|lien) (de (verification|securite|connexion|confirmation)|d.acces)|\breinitialis.{0,20}mot de passe|\bconfirmez votre/,
  /\bcodigo de (verificacao|seguranca|acesso|confirmacao)|\bredefin.{0,20}(senha|palavra-passe)|\bconfirme (o )?seu/,
  /\b(msimbo|nambari) .{0,12}(uthibitisho|kuthibitisha|kuingia)|\bnenosiri lako/,
  /رمز (التحقق|التاكيد|الدخول|الامان)|تعيين كلمة (المرور|السر)/,
]);

const RECEIPT_SUBJECT_PATTERN = joinPatterns([
  /\byour (\S+ ){0,3}(receipt|invoice|order|payment|booking|reservation|refund|statement|bill)\b/,
  /^(receipt|invoice)\b|\b(order|invoice|receipt) (no\.? ?|number |#)\w*\d/,
  /\b(order|payment|booking) (confirm|receiv|fail)|\bhas (been )?(shipped|dispatched)\b/,
  /\bvotre (recu|facture|commande|paiement|reservation|releve)\b|\bconfirmation de (commande|paiement)/,
  /\b(seu|sua) (recibo|fatura|pedido|encomenda|pagamento|reserva)\b|\bnota fiscal\b/,
  /\b(risiti|ankara|oda) yako\b|\bmalipo yako\b/,
  /فاتورتك|ايصال (الدفع|الشراء)|تاكيد (الطلب|طلبك|الدفع)/,
]);

const REPLY_SUBJECT_PATTERN = /^(re|fwd?|tr|res|enc|رد) ?:/;
const NOTIFICATION_ADDRESS_PATTERN =
  /^(notifications?|notify|security|accounts?|billing|receipts?|orders?|invoices?|mailer-daemon|postmaster)[@+._-]/;
const NEWSLETTER_ADDRESS_PATTERN =
  /^(newsletters?|infolettre|boletim)[@+._-]|[@.](newsletters?\.[^.]+\..+|substack\.com|beehiiv\.com|ghost\.io|buttondown\.email|kessel\.media)$/;

function normalizeSubject(subject: string): string {
  return subject.normalize("NFD").replace(/\p{M}/gu, "").replace(/\s+/g, " ").trim().toLowerCase();
}

/**
 * Classifies a message by its headers. `List-Unsubscribe` also occurs on login codes, receipts and
 * discussion lists, so those categories are tested first.
 */
export function classifyMessage(headers: ClassificationHeaders): MessageCategory {
  const subject = normalizeSubject(headers.subject);
  const address = headers.senderAddress.toLowerCase();
  // Newsletter platforms put the post's https URL in List-Post; only mailto accepts replies.
  if (/mailto:/i.test(headers.listPost ?? "")) return "discussion";
  if (REPLY_SUBJECT_PATTERN.test(subject)) return "personal";
  if (LOGIN_SUBJECT_PATTERN.test(subject)) return "loginCode";
  if (RECEIPT_SUBJECT_PATTERN.test(subject)) return "receipt";
  if (NEWSLETTER_ADDRESS_PATTERN.test(address)) return "newsletter";
  const isAutoSubmitted = headers.autoSubmitted !== null && !/^no\b/i.test(headers.autoSubmitted);
  if (isAutoSubmitted || NOTIFICATION_ADDRESS_PATTERN.test(address)) return "notification";
  return headers.hasListUnsubscribe ? "newsletter" : "personal";
}

/** The reader's choice for a sender takes precedence over the category of its messages. */
export function isNewsletter(category: MessageCategory, userOverride: boolean | null): boolean {
  return userOverride ?? category === "newsletter";
}
