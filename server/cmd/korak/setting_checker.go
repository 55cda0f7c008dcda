package main

import (
	"errors"
	"fmt"
	"net"
	"net/url"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"korak/server/internal/auth"
	"korak/server/internal/validation"
	"korak/server/internal/webclient"
)

// settingChecker collects the first error of each setting. Each check returns the normalized
// value. No message quotes a secret, or a value that may be a URL with credentials.
type settingChecker struct {
	invalidNames []string
	messages     []string
}

func (c *settingChecker) addError(name, format string, args ...any) {
	if !slices.Contains(c.invalidNames, name) {
		c.invalidNames = append(c.invalidNames, name)
		c.messages = append(c.messages, settingPrefix+name+" "+fmt.Sprintf(format, args...))
	}
}

func (c *settingChecker) buildError() error {
	if len(c.messages) == 0 {
		return nil
	}
	return errors.New("invalid settings:\n  " + strings.Join(c.messages, "\n  "))
}

func (c *settingChecker) checkRequired(name, value string) string {
	value = strings.TrimSpace(value)
	if value == "" {
		c.addError(name, "is required")
	}
	return value
}

func (c *settingChecker) checkEmail(name, value string) string {
	var validator validation.Validator
	email := validator.CheckEmail(name, c.checkRequired(name, value))
	if validator.Err() != nil {
		c.addError(name, "%q is not an e-mail address", value)
	}
	return email
}

func (c *settingChecker) checkSigningKey(name, value string) string {
	key := strings.TrimSpace(value)
	if len(key) < auth.MinKeyLength {
		c.addError(name, "must have at least %d bytes; generate it with: openssl rand -hex 32", auth.MinKeyLength)
	}
	return key
}

func (c *settingChecker) checkListenAddress(name, value string) string {
	address := strings.TrimSpace(value)
	_, port, err := net.SplitHostPort(address)
	if err != nil {
		c.addError(name, "%q is not host:port, such as 127.0.0.1:8080 or :8080", value)
	}
	c.checkPort(name, port)
	return address
}

func (c *settingChecker) checkPort(name, value string) int {
	port, err := strconv.ParseUint(strings.TrimSpace(value), 10, 16)
	if err != nil || port == 0 {
		c.addError(name, "%q is not a port from 1 to 65535", value)
	}
	return int(port)
}

func (c *settingChecker) checkOrigin(name, value string) string {
	origin := strings.ToLower(strings.TrimSuffix(c.checkRequired(name, value), "/"))
	parsed, err := url.Parse(origin)
	if err != nil || parsed.Hostname() == "" || origin != parsed.Scheme+"://"+parsed.Host {
		c.addError(name, "must be an origin without a path, such as https://korak.example")
		return origin
	}
	isLocalHTTP := parsed.Scheme == "http" && isLoopbackHost(parsed.Hostname())
	if parsed.Scheme != "https" && !isLocalHTTP {
		c.addError(name, "%q must use https; http is accepted only for localhost", origin)
	}
	return origin
}

func isLoopbackHost(host string) bool {
	return host == "localhost" || host == "127.0.0.1" || host == "::1"
}

func (c *settingChecker) checkNetworks(name string, values []string) []string {
	var networks []string
	for _, value := range values {
		network := strings.TrimSpace(value)
		if _, _, err := net.ParseCIDR(network); err != nil && net.ParseIP(network) == nil {
			c.addError(name, "entry %q is not an IP address or a CIDR range", network)
		}
		networks = append(networks, network)
	}
	return networks
}

// checkWebDirectory defaults to the directory "web" beside the executable.
func (c *settingChecker) checkWebDirectory(name, value string) string {
	directory := strings.TrimSpace(value)
	if directory == "" {
		executablePath, err := os.Executable()
		if err != nil {
			c.addError(name, "is required, because the executable's path is unknown: %v", err)
		}
		directory = filepath.Join(filepath.Dir(executablePath), "web")
	}
	if _, err := os.Stat(filepath.Join(directory, webclient.IndexFileName)); err != nil {
		c.addError(name, "must hold the built web client: %v", err)
	}
	return directory
}
