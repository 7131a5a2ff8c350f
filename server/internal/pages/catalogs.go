package pages

import "sijil/server/internal/apitypes"

// pageTexts with a Button belong to a form.
type pageTexts struct{ Title, Message, Warning, Button string }

type catalog struct {
	Direction     string
	Brand         string
	OtherLocale   apitypes.Locale
	OtherLanguage string

	EmailLabel, PasswordLabel, PasswordHint, RepeatPasswordLabel string

	Pages       map[Name]pageTexts
	FieldErrors map[FieldError]string
}

var catalogs = map[apitypes.Locale]catalog{apitypes.LocaleEn: englishCatalog, apitypes.LocaleAr: arabicCatalog}

const englishBillingWarning = "Deleting the account doesn’t cancel a Pro subscription. " +
	"The App Store or Google Play keeps billing you until you cancel it there."

var englishCatalog = catalog{
	Direction:           "ltr",
	Brand:               "Sijil",
	OtherLocale:         apitypes.LocaleAr,
	OtherLanguage:       "العربية",
	EmailLabel:          "Email",
	PasswordLabel:       "New password",
	PasswordHint:        "At least 8 characters",
	RepeatPasswordLabel: "Repeat new password",
	Pages: map[Name]pageTexts{
		ResetForm: {
			Title:   "Choose a new password",
			Message: "Saving it signs you out on all your devices.",
			Button:  "Save password",
		},
		ResetDone: {Title: "Password changed", Message: "Open Sijil and sign in with your new password."},
		ConfirmationForm: {
			Title:   "Confirm your email",
			Message: "Confirm only if you created this Sijil account yourself.",
			Button:  "Confirm email",
		},
		ConfirmationDone: {Title: "Email confirmed", Message: "You can close this page and go back to Sijil."},
		DeletionRequestForm: {
			Title:   "Delete your Sijil account",
			Message: "Enter your sign-in or Google email. We’ll send a link that deletes the account with all its vehicles, records and photos.",
			Warning: englishBillingWarning,
			Button:  "Send deletion link",
		},
		DeletionRequested: {
			Title:   "Check your email",
			Message: "If this address has an account, a link is on its way. It works for 1 hour, and nothing is deleted until you confirm.",
		},
		DeletionForm: {
			Title:   "Delete this account?",
			Message: "All its vehicles, records and photos will be deleted from our servers. This can’t be undone.",
			Warning: englishBillingWarning,
			Button:  "Delete permanently",
		},
		DeletionDone: {
			Title:   "Account deleted",
			Message: "Your data is gone from our servers. Uninstall Sijil to remove the copy on your devices.",
		},
		LinkInvalid: {Title: "This link no longer works", Message: "It has expired or was already used. Ask for a new link and try again."},
		RateLimited: {Title: "Too many attempts", Message: "Wait 10 minutes, then try again."},
		ServerError: {Title: "Something went wrong", Message: "Sijil isn’t responding right now. Try again in a moment."},
	},
	FieldErrors: map[FieldError]string{
		EmailInvalid:     "Enter an email like name@example.com",
		PasswordInvalid:  "Use 8 to 72 characters (at most 36 in Arabic letters)",
		PasswordMismatch: "The two passwords don’t match",
	},
}

const arabicBillingWarning = "حذف الحساب لا يلغي اشتراك سجلّ برو. يستمر App\u00a0Store أو Google\u00a0Play في خصم الرسوم حتى تلغيه من هناك."

var arabicCatalog = catalog{
	Direction:           "rtl",
	Brand:               "سجلّ",
	OtherLocale:         apitypes.LocaleEn,
	OtherLanguage:       "English",
	EmailLabel:          "البريد الإلكتروني",
	PasswordLabel:       "كلمة المرور الجديدة",
	PasswordHint:        "8 أحرف على الأقل",
	RepeatPasswordLabel: "أعد كتابة كلمة المرور",
	Pages: map[Name]pageTexts{
		ResetForm: {
			Title:   "اختر كلمة مرور جديدة",
			Message: "بعد حفظها يُسجَّل خروجك من كل أجهزتك.",
			Button:  "حفظ كلمة المرور",
		},
		ResetDone: {Title: "تم تغيير كلمة المرور", Message: "افتح التطبيق وسجّل الدخول بكلمة المرور الجديدة."},
		ConfirmationForm: {
			Title:   "أكّد بريدك الإلكتروني",
			Message: "لا تؤكّد إلا إن كنت أنت من أنشأ هذا الحساب في سجلّ.",
			Button:  "تأكيد البريد",
		},
		ConfirmationDone: {Title: "تم تأكيد البريد", Message: "يمكنك إغلاق هذه الصفحة والعودة إلى التطبيق."},
		DeletionRequestForm: {
			Title:   "حذف حسابك في سجلّ",
			Message: "أدخل البريد الذي تسجّل الدخول به أو بريد حسابك في Google. سنرسل رابطًا يحذف الحساب مع كل مركباته وسجلاته وصوره.",
			Warning: arabicBillingWarning,
			Button:  "إرسال رابط الحذف",
		},
		DeletionRequested: {
			Title:   "تفقّد بريدك",
			Message: "إن كان لهذا البريد حساب فالرابط في طريقه إليك، وهو صالح لمدة ساعة. لن يُحذف شيء قبل تأكيدك.",
		},
		DeletionForm: {
			Title:   "حذف هذا الحساب؟",
			Message: "ستُحذف كل مركباته وسجلاته وصوره من خوادمنا. لا يمكن التراجع عن ذلك.",
			Warning: arabicBillingWarning,
			Button:  "حذف نهائي",
		},
		DeletionDone: {
			Title:   "تم حذف الحساب",
			Message: "حُذفت بياناتك من خوادمنا. أزل تطبيق سجلّ لحذف النسخة الموجودة على أجهزتك.",
		},
		LinkInvalid: {Title: "هذا الرابط لم يعد صالحًا", Message: "انتهت صلاحيته أو سبق استخدامه. اطلب رابطًا جديدًا وحاول مجددًا."},
		RateLimited: {Title: "محاولات كثيرة", Message: "انتظر 10 دقائق ثم حاول مجددًا."},
		ServerError: {Title: "حدث خطأ", Message: "الخادم لا يستجيب الآن. حاول مجددًا بعد قليل."},
	},
	FieldErrors: map[FieldError]string{
		EmailInvalid:     "أدخل بريدًا صحيحًا مثل name@example.com",
		PasswordInvalid:  "استخدم من 8 إلى 72 حرفًا (36 كحد أقصى بالأحرف العربية)",
		PasswordMismatch: "كلمتا المرور غير متطابقتين",
	},
}
