package main

import (
	"regexp"
	"strings"

	"korak/server/internal/applink"
)

var (
	teamIDPattern      = regexp.MustCompile(`^[0-9A-Z]{10}$`)
	fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)
)

type appLinkVariables struct {
	AppleTeamID         string   `env:"APPLE_TEAM_ID"`
	AndroidFingerprints []string `env:"ANDROID_FINGERPRINTS"`
}

func (c *settingChecker) checkAppLinks(values appLinkVariables) applink.Config {
	config := applink.Config{AppleTeamID: strings.ToUpper(strings.TrimSpace(values.AppleTeamID))}
	if config.AppleTeamID != "" && !teamIDPattern.MatchString(config.AppleTeamID) {
		c.addError("APPLE_TEAM_ID", "%q is not 10 letters and digits, such as ABCDE12345", values.AppleTeamID)
	}
	for _, value := range values.AndroidFingerprints {
		fingerprint := strings.ToUpper(strings.TrimSpace(value))
		if !fingerprintPattern.MatchString(fingerprint) {
			c.addError("ANDROID_FINGERPRINTS", "entry %q is not a SHA-256 fingerprint of 32 hexadecimal bytes separated by colons", value)
		}
		config.AndroidFingerprints = append(config.AndroidFingerprints, fingerprint)
	}
	return config
}
