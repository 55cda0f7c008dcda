// Package sitemap tells search engines which pages to index.
package sitemap

import (
	"encoding/xml"
	"fmt"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"korak/server/internal/apperror"
	"korak/server/internal/database"
	"korak/server/internal/middleware"
)

// Every sitemap is at the root, because it may list only the URLs under its own directory.
const (
	indexPath = "/sitemap.xml"
	homePath  = "/sitemap-home.xml"
)

// The API stays allowed: crawlers render pages from it, and calendar services obey these rules too.
const robotsRules = `User-agent: *
Disallow: /organizer
Disallow: /unsubscribe
`

type indexDocument struct {
	XMLName  xml.Name `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 sitemapindex"`
	Sitemaps []entry  `xml:"sitemap"`
}

type urlSetDocument struct {
	XMLName xml.Name `xml:"http://www.sitemaps.org/schemas/sitemap/0.9 urlset"`
	URLs    []entry  `xml:"url"`
}

type handler struct {
	db        *database.DB
	publicURL string
}

// RegisterRoutes adds robots.txt, the sitemap index and the sitemaps that it lists.
func RegisterRoutes(router gin.IRoutes, db *database.DB, publicURL string) {
	h := handler{db: db, publicURL: publicURL}
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, "/robots.txt", h.serveRobotsRules)
	router.Match(methods, indexPath, h.serveIndex)
	router.Match(methods, homePath, h.serveHomeSitemap)
	for _, section := range sections {
		router.Match(methods, section.path, func(c *gin.Context) { h.serveSectionPage(c, section) })
	}
}

func (h handler) serveRobotsRules(c *gin.Context) {
	c.String(http.StatusOK, "%s\nSitemap: %s\n", robotsRules, h.publicURL+indexPath)
}

func (h handler) serveIndex(c *gin.Context) {
	sitemaps := []entry{{URL: h.publicURL + homePath}}
	for _, section := range sections {
		pageNumbers, err := section.listPageNumbers(c.Request.Context(), h.db)
		if err != nil {
			middleware.WriteError(c, err)
			return
		}
		for _, pageNumber := range pageNumbers {
			sitemaps = append(sitemaps, entry{URL: fmt.Sprintf("%s%s?page=%d", h.publicURL, section.path, pageNumber)})
		}
	}
	writeDocument(c, indexDocument{Sitemaps: sitemaps})
}

func (h handler) serveHomeSitemap(c *gin.Context) {
	writeDocument(c, urlSetDocument{URLs: []entry{{URL: h.publicURL + "/"}}})
}

func (h handler) serveSectionPage(c *gin.Context, section section) {
	pageNumber, err := strconv.ParseUint(c.Query("page"), 10, 31)
	if err != nil {
		middleware.WriteError(c, apperror.NotFound("sitemap page", c.Query("page")))
		return
	}
	entries, err := section.listEntries(c.Request.Context(), h.db, h.publicURL, int(pageNumber))
	if err != nil {
		middleware.WriteError(c, err)
		return
	}
	writeDocument(c, urlSetDocument{URLs: entries})
}

func writeDocument(c *gin.Context, document any) {
	c.Header("Cache-Control", "public, max-age=3600")
	c.XML(http.StatusOK, document)
}
