package main

import (
	"context"
	"net/http"
	"time"

	"sijil/server/internal/account"
	"sijil/server/internal/app"
	"sijil/server/internal/config"
	"sijil/server/internal/googleauth"
	"sijil/server/internal/mail"
)

const googleKeysTimeout = 10 * time.Second

type accountSettings struct {
	Account account.Config
	Mail    mail.Config
	Google  googleauth.Config
}

func configureAccounts(ctx context.Context, dependencies *app.Dependencies) error {
	settings, err := config.Load[accountSettings]()
	if err != nil {
		return err
	}
	sender, err := mail.NewSMTPSender(settings.Mail)
	if err != nil {
		return err
	}
	verifier, err := googleauth.NewVerifier(ctx, settings.Google, &http.Client{Timeout: googleKeysTimeout})
	if err != nil {
		return err
	}
	dependencies.Accounts = account.Options{Config: settings.Account, MailSender: sender, GoogleVerifier: verifier}
	return nil
}
