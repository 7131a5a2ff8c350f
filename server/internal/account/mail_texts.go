package account

import (
	"net/url"

	"sijil/server/internal/apitypes"
	"sijil/server/internal/mail"
)

type mailTexts struct{ subject, body, linkLabel, footer string }

type mailLanguage struct {
	direction string
	brand     string
	texts     map[Purpose]mailTexts
}

var mailLanguages = map[apitypes.Locale]mailLanguage{
	apitypes.LocaleEn: {direction: "ltr", brand: "Sijil", texts: map[Purpose]mailTexts{
		PurposeConfirmation: {
			subject:   "Confirm your email for Sijil",
			body:      "Welcome to Sijil. Confirm that this address is yours, so you can always get back to your records.",
			linkLabel: "Confirm email",
			footer:    "The link works for 7 days. If you didn’t create this account, don’t confirm it.",
		},
		PurposeReset: {
			subject:   "Reset your Sijil password",
			body:      "We received a request to reset the password of your Sijil account.",
			linkLabel: "Choose a new password",
			footer:    "The link works once, for 1 hour. If you didn’t ask for it, ignore this email and your password stays the same.",
		},
		PurposeDeletion: {
			subject:   "Delete your Sijil account",
			body:      "We received a request to delete your Sijil account with all its vehicles, records and photos.",
			linkLabel: "Review and delete",
			footer:    "The link works once, for 1 hour. If you didn’t ask for it, ignore this email and nothing is deleted.",
		},
	}},
	apitypes.LocaleAr: {direction: "rtl", brand: "سجلّ", texts: map[Purpose]mailTexts{
		PurposeConfirmation: {
			subject:   "أكّد بريدك الإلكتروني في سجلّ",
			body:      "مرحبًا بك في سجلّ. أكّد أن هذا البريد لك لتتمكن دائمًا من الوصول إلى سجلاتك.",
			linkLabel: "تأكيد البريد",
			footer:    "الرابط صالح لمدة 7 أيام. إن لم تكن أنت من أنشأ هذا الحساب فلا تؤكّده.",
		},
		PurposeReset: {
			subject:   "إعادة تعيين كلمة المرور في سجلّ",
			body:      "وصلنا طلب لإعادة تعيين كلمة مرور حسابك في سجلّ.",
			linkLabel: "اختيار كلمة مرور جديدة",
			footer:    "الرابط صالح لمرة واحدة خلال ساعة. إن لم تطلبه فتجاهل هذه الرسالة ولن تتغير كلمة مرورك.",
		},
		PurposeDeletion: {
			subject:   "حذف حسابك في سجلّ",
			body:      "وصلنا طلب لحذف حسابك في سجلّ مع كل مركباته وسجلاته وصوره.",
			linkLabel: "المراجعة والحذف",
			footer:    "الرابط صالح لمرة واحدة خلال ساعة. إن لم تطلبه فتجاهل هذه الرسالة ولن يُحذف شيء.",
		},
	}},
}

func (s *Service) composeMessage(request mailRequest, token string) mail.Message {
	language := mailLanguages[request.locale]
	texts := language.texts[request.purpose]
	link := s.publicURL.JoinPath(request.purpose.PagePath())
	link.RawQuery = url.Values{"lang": {string(request.locale)}, "token": {token}}.Encode()
	return mail.Message{
		To:        request.email,
		Language:  string(request.locale),
		Direction: language.direction,
		Brand:     language.brand,
		Subject:   texts.subject,
		Body:      texts.body,
		LinkLabel: texts.linkLabel,
		LinkURL:   link.String(),
		Footer:    texts.footer,
	}
}
