/** Wording that publishers use around articles, in the major languages. */

/** Joins comma-separated pattern fragments, which may span lines, into one alternation. */
function joinAlternatives(fragments: string): string {
  return `(?:${fragments.trim().split(/,\s+/).join("|")})`;
}

const AD_LABELS = joinAlternatives(`ads?, advert, advertisements?, advertising, advertorial,
  sponsored(?: content| links?| post| stories)?, paid (?:content|post|partnership), promoted(?: content)?,
  partner content, (?:story|article) continues (?:below|after)[a-z ]*, continue reading below, (?:story|article) continues,
  scroll to continue[a-z ]*, anzeige, werbung, gesponsert, publicité, contenu sponsorisé,
  la suite après (?:la|cette) publicité, publicidad, (?:contenido |conteúdo )?patrocinado, publicidade,
  continua (?:após a|depois da) publicidade, pubblicità, advertentie, reklama?, annonse?, mainos,
  реклама, iklan, tangazo, (?:محتوى )?[إا]علاني?, विज्ञापन, 广告, 廣告, 広告, 광고`);

/** A whole line that labels an advertisement. */
export const AD_LABEL_PATTERN = new RegExp(
  `^[-–—([ ]*${AD_LABELS}(?:[-–—:.| ]+(?:the )?${AD_LABELS})?[-–—:.)\\] ]*$`,
  "i",
);

const CROSS_REFERENCES =
  joinAlternatives(`related(?: articles?| stories| story| posts?| news| content| coverage| reading)?,
  read (?:more|also|next), also read, see also, see more, more(?: on this| stories| news| from [^:]{1,30})?,
  don['’]t miss, must read, recommended(?: for you| stories| reading)?, you (?:may|might) (?:also )?like,
  most (?:read|popular), trending(?: now)?, up next, tags?, topics, filed under,
  (?:lesen sie |lies )auch, auch (?:interessant|lesenswert), mehr zum thema, zum thema, siehe auch,
  ähnliche (?:artikel|beiträge), das könnte (?:sie|dich|dir) auch [a-z]+, schlagw[oö]rter?,
  (?:[aà] )?(?:lire|voir) (?:aussi|également), sur le même sujet, (?:lee|lea|leer|ver) (?:también|más),
  para saber más, (?:también )?te puede interesar, (?:leia|veja) (?:também|mais), leggi anche, lees (?:ook|meer),
  (?:czytaj|zobacz) (?:też|także|również), l[äæe]s (?:också|også|mer), читайте также, baca juga,
  soma pia, [اإ]قرأ أيض[اً]+, (?:ये|यह) भी पढ़ें, 相关(?:阅读|新闻|文章), 延伸閱讀, 関連記事, 관련 ?기사`);

/** A line that introduces links to other articles, alone or followed by a separator. */
export const CROSS_REFERENCE_PATTERN = new RegExp(
  `^[[(【>»►▶→ ]*${CROSS_REFERENCES} ?(?:[:：|»>】]|[-–—] |[.…]*$)`,
  "i",
);

/** A heading after which a page lists other articles or comments. */
export const APPENDIX_HEADING_PATTERN = new RegExp(
  `^${joinAlternatives(`related [a-z]+, you (?:may|might) (?:also )?like, (?:\\d+ )?comments, leave a (?:comment|reply),
    about the authors?, share this, ähnliche [a-zä]+, das könnte .+, kommentare, articles (?:similaires|liés),
    commentaires, (?:noticias|artículos|notícias|artigos) relacionad[ao]s, coment[aá]rios, articoli correlati`)}:?$`,
  "i",
);

/** The words of a link to a shop. */
export const PURCHASE_PATTERN =
  /^(?:buy|shop|order|(?:view|see|get|check) (?:the )?(?:deal|offer|price|it (?:at|on)))\b|jetzt kaufen|zum angebot|acheter|voir l['’]offre|comprar|acquista/i;

/** The start of a line that asks the reader to share, follow or subscribe, or a legal notice. */
export const PROMPT_PATTERN = new RegExp(
  `^${joinAlternatives(`share(?: this| on| via| article|:|$), like this:, tweet$, follow us, like us on,
    (?:click|tap) here, sign up (?:for|to|here|now), subscribe (?:to|now|here|today), join our,
    download (?:our|the) .{0,30}app, leave a (?:comment|reply), comments?$, loading\\W*$,
    (?:please )?enable javascript, your browser does not, ©, copyright (?:©|\\d), all rights reserved,
    you(?:['’]re| are) receiving this, view this e-?mail, teilen(?: mit)?:?$, folgen sie uns, abonnieren sie, partager(?: sur|:|$), suivez-nous, abonnez-vous,
    compartir(?: en|:|$), síguenos, suscríbete, compartilh[ae]r?(?::|$), condividi(?::|$)`)}`,
  "i",
);

/** The line that publishing systems append to each feed entry. */
export const FEED_TRAILER_PATTERN = new RegExp(
  `^${joinAlternatives(`(?:the|this) (?:post|article) .+ (?:appeared first|first appeared) on,
    der (?:beitrag|artikel) .+ erschien zuerst, (?:l['’]|cet )article .+ est apparu en premier,
    la entrada .+ (?:se publicó|aparece) primero, o (?:post|conteúdo) .+ aparece(?:u)? primeiro,
    l['’]articolo .+ proviene da, het bericht .+ verscheen eerst, artykuł .+ pochodzi z serwisu,
    сообщение .+ появил[аои]сь сначала, ظهرت المقالة .+ أولاً على`)}`,
  "i",
);

/** The words of a link from a teaser to the whole article. */
export const READ_MORE_PATTERN = new RegExp(
  `(?:^|[.!?…。\\])"”»] ?|[[(])${joinAlternatives(`read (?:more|on|the (?:full|rest|whole|entire)), (?:continue|keep) reading,
    (?:view |see )?full (?:story|article), weiterlesen, mehr (?:lesen|erfahren), lire (?:la suite|plus|l['’]article),
    en savoir plus, (?:leer|lee) más, (?:seguir|sigue|continuar) leyendo, (?:leia|ler|saiba) mais,
    continue lendo, leggi (?:tutto|di più), continua a leggere, lees (?:meer|verder), czytaj (?:dalej|więcej),
    l[äæe]s mere?, läs mer, читать (?:далее|дальше|полностью), подробнее, devamını oku, (?:baca )?selengkapnya,
    soma zaidi, [اإ]قرأ المزيد, और पढ़ें, 阅读(?:全文|更多), 閱讀全文, 続きを読む, 더 ?보기`)}`,
  "i",
);

export const PAYWALL_PATTERN = new RegExp(
  joinAlternatives(`(?:subscribe|sign in|log in|register)[a-z ]{0,20} to (?:continue|keep|read|unlock),
    to (?:continue|keep) reading.{0,30}(?:subscri|sign in|log in|register), already (?:a subscriber|subscribed),
    (?:only|exclusively|reserved) (?:for|to) (?:paid |paying |our )?(?:subscribers|members),
    is for (?:paid |paying )?(?:subscribers|members), reached your .{0,30}limit, unlock this (?:article|story),
    réservée? aux abonnés, déjà abonné, il vous reste \\d+.{0,20}à (?:lire|découvrir),
    (?:bereits|schon) (?:abonnent|ein .{0,12}abo), weiterlesen mit, um weiterzulesen, nur für abonnenten,
    (?:exclusivo|solo) para (?:suscriptores|assinantes), ya (?:eres|es|soy) suscriptor, para seguir leyendo,
    já (?:é|sou) assinante, riservato agli abbonati, sei già abbonato, al abonnee, redan prenumerant,
    allerede abonnent, только для подписчиков, للمشتركين فقط, 有料会員限定, 会員限定記事, 订阅后继续阅读`),
  "i",
);

/** The vocabulary of consent notices, one concept per pattern. The first is always present. */
export const CONSENT_TERM_PATTERNS = [
  /cookie|tracking|traceurs|куки|ملفات تعريف الارتباط/i,
  /consent|consens|accept|acept|aceit|accett|einwillig|zustimm|toestemming|zgod|samty|соглас|موافق/i,
  /privacy|personal data|datenschutz|personenbezogen|confidentialité|données|privacidad|prywatno|конфиденц|خصوصي/i,
  /partner|partenaire|socios|parceiros|third.part|drittanbieter|партн[её]р|شركا/i,
  /advertis|personali[sz]|werbung|publici[td]|pubblicit|advertenti|reklam|реклам|إعلان/i,
  /(?:your|ihrem|votre|tu|su|seu|tuo) (?:device|browser|choice|gerät|appareil|navigateur|dispositivo)|legitimate interest/i,
] as const;

/** The title of an error page or a bot check that is served with status 200. */
export const ERROR_TITLE_PATTERN = new RegExp(
  `^${joinAlternatives(`(?:error |erreur |fehler )?[45]0\\d(?:$| ?[-–—:|]| error| not| forbidden),
    (?:page )?not found, access denied, just a moment, attention required, are you a (?:robot|human),
    (?:service|temporarily) unavailable, seite nicht gefunden, page (?:introuvable|non trouvée),
    página (?:no|não) encontrada, pagina non trovata, страница не найдена`)}`,
  "i",
);

export const BYLINE_PREFIX_PATTERN =
  /^(?:(?:written|posted|words|story|écrit|escrito|publié) )?(?:by|von|par|por|door|av|af|di|oleh|authors?|autor(?:in)?|text|автор|текст|بقلم)[:\s]+/i;

export const PHOTO_CREDIT_PATTERN =
  /^\(?(?:(?:photo|image|picture)s?(?: credits?| source)?|fotos?|bild(?:quelle)?|crédit photo|imagen|фото) ?[:©]/i;

/** Words of the paragraphs with which a site closes every article to promote itself. */
export const SOLICITATION_PATTERN = new RegExp(
  joinAlternatives(`newsletter, subscribe, sign up, follow .{0,40} on (?:twitter|x\\b|facebook|instagram),
    in your inbox, get in touch, (?:whatsapp|telegram).{0,3}(?:channel|kanal), canal d[eo] (?:whatsapp|telegram),
    google news, in the comments, abonnier, abonnez, inscrivez-vous, suscr[ií]b, iscriviti,
    подписывайтесь, all rights reserved, affiliate links?, earn (?:a |an affiliate )?commission`),
  "i",
);

/** The link to the web version, and similar lines, above a newsletter. */
export const MAIL_HEADER_PATTERN = new RegExp(
  joinAlternatives(`(?:view|read|open) (?:this |it |the )?(?:e-?mail |newsletter |message |post |issue )?(?:in (?:your |a |the )?(?:web )?(?:browser|app)|online\\W*$|on the web),
    (?:trouble|problems?) (?:viewing|reading) this, not displaying (?:correctly|properly), ^web version\\W*$,
    forwarded this (?:e-?mail|newsletter), this (?:e-?mail|newsletter) forwarded, im browser (?:an|lesen|öffnen),
    (?:voir|lire|afficher|ouvrir|consulte).{0,40}(?:navigateur|version en ligne), (?:ver|abrir|leer).{0,40} navegador,
    visualizza.{0,30} browser, bekijk.{0,30} (?:browser|online)`),
  "i",
);

export const MAIL_FOOTER_PATTERN = new RegExp(
  joinAlternatives(`unsubscribe, opt.out\\W*$, you(?:['’]re| are| have)? receiv(?:ed|ing) this, (?:e-?mail|message) was sent to,
    (?:manage|update) (?:your )?(?:e-?mail )?(?:preferences|subscriptions?|profile), our mailing address,
    all rights reserved, ^(?:copyright )?©, abbestellen, abmelden, sie erhalten diese, désabonne, désinscri,
    vous recevez ce, dar[st]e de baja, cancelar (?:la |tu |a )?(?:suscripción|inscrição), disiscriviti,
    annulla l['’]iscrizione, uitschrijven, afmelden, отписаться, إلغاء الاشتراك, 配信停止, 退订`),
  "i",
);
