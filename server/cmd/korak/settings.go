package main

import (
	"fmt"

	"github.com/caarlos0/env/v11"

	"korak/server/api"
	"korak/server/internal/app"
	"korak/server/internal/mail"
	"korak/server/internal/storage"
)

const settingPrefix = "KORAK_"

// variables holds the environment as text. settingChecker converts it, because the
// conversion errors of env name the Go field instead of the variable.
type variables struct {
	Address         string        `env:"ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL       string        `env:"PUBLIC_URL"`
	SigningKey      string        `env:"SIGNING_KEY"`
	DataDirectory   string        `env:"DATA_DIRECTORY"`
	BackupDirectory string        `env:"BACKUP_DIRECTORY"`
	WebDirectory    string        `env:"WEB_DIRECTORY"`
	TrustedProxies  []string      `env:"TRUSTED_PROXIES"`
	OperatorName    string        `env:"OPERATOR_NAME"`
	OperatorEmail   string        `env:"OPERATOR_EMAIL"`
	SMTP            smtpVariables `envPrefix:"SMTP_"`
	S3              s3Variables   `envPrefix:"S3_"`
	AppLinks        appLinkVariables
}

type smtpVariables struct {
	Host       string `env:"HOST"`
	Port       string `env:"PORT"`
	Encryption string `env:"ENCRYPTION" envDefault:"starttls"`
	Username   string `env:"USERNAME"`
	Password   string `env:"PASSWORD"`
	From       string `env:"FROM"`
}

// settings holds the validated variables.
type settings struct {
	address       string
	dataDirectory string
	config        app.Config
	mailer        mail.SMTPMailer
	storage       storage.Store
}

func readVariables(environment map[string]string) (variables, error) {
	values, err := env.ParseAsWithOptions[variables](env.Options{Environment: environment, Prefix: settingPrefix})
	if err != nil {
		return variables{}, fmt.Errorf("read environment: %w", err)
	}
	return values, nil
}

// loadSettings returns the settings, or one error that names every invalid variable.
func loadSettings(environment map[string]string) (settings, error) {
	values, err := readVariables(environment)
	if err != nil {
		return settings{}, err
	}
	var checker settingChecker
	loaded := settings{
		address:       checker.checkListenAddress("ADDRESS", values.Address),
		dataDirectory: checker.checkRequired("DATA_DIRECTORY", values.DataDirectory),
		config: app.Config{
			PublicURL:       checker.checkOrigin("PUBLIC_URL", values.PublicURL),
			SigningKey:      checker.checkSigningKey("SIGNING_KEY", values.SigningKey),
			WebDirectory:    checker.checkWebDirectory("WEB_DIRECTORY", values.WebDirectory),
			BackupDirectory: resolveBackupDirectory(values),
			TrustedProxies:  checker.checkNetworks("TRUSTED_PROXIES", values.TrustedProxies),
			AppLinks:        checker.checkAppLinks(values.AppLinks),
			Operator: api.Operator{
				Name:         checker.checkRequired("OPERATOR_NAME", values.OperatorName),
				ContactEmail: checker.checkEmail("OPERATOR_EMAIL", values.OperatorEmail),
			},
		},
		mailer: checker.checkSMTP(values.SMTP),
	}
	loaded.storage = checker.checkStorage(values.S3, loaded.dataDirectory)
	return loaded, checker.buildError()
}
