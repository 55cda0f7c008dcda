package geo

import "math"

const (
	cellDegrees = 0.5
	rowCount    = int(180 / cellDegrees)
	columnCount = int(360 / cellDegrees)

	// Rounding can leave the dot product of a vector with itself just under 1.
	dotProductTolerance = 1e-15
)

// Circle is the area within RadiusKm of Center.
type Circle struct {
	Center   Point
	RadiusKm float64
}

// GridCell returns the grid_cell column: the number of the 0.5° cell that contains p.
func (p Point) GridCell() int {
	return getCell(getRow(p.Lat), getColumn(p.Lng))
}

// MinDotProduct returns the smallest dot product of the center and a position in the circle.
func (c Circle) MinDotProduct() float64 {
	return math.Cos(c.angle()) - dotProductTolerance
}

// GridCells returns the cells of the circle's bounding box, or nil if there are more than maxCount.
func (c Circle) GridCells(maxCount int) []int {
	latSpan := c.angle() / radiansPerDegree
	firstRow, lastRow := getRow(c.Center.Lat-latSpan), getRow(c.Center.Lat+latSpan)

	firstColumn, lastColumn := 0, columnCount-1
	if containsPole := math.Abs(c.Center.Lat)+latSpan >= 90; !containsPole {
		lngSpan := math.Asin(min(1, math.Sin(c.angle())/math.Cos(c.Center.Lat*radiansPerDegree))) / radiansPerDegree
		firstColumn, lastColumn = getColumn(c.Center.Lng-lngSpan), getColumn(c.Center.Lng+lngSpan)
	}
	if (lastRow-firstRow+1)*(lastColumn-firstColumn+1) > maxCount {
		return nil
	}

	var cells []int
	for row := firstRow; row <= lastRow; row++ {
		for column := firstColumn; column <= lastColumn; column++ {
			cells = append(cells, getCell(row, column))
		}
	}
	return cells
}

func (c Circle) angle() float64 {
	return min(c.RadiusKm/earthRadiusKm, math.Pi)
}

func getRow(lat float64) int {
	return max(0, min(int(math.Floor((lat+90)/cellDegrees)), rowCount-1))
}

func getColumn(lng float64) int {
	return int(math.Floor((lng + 180) / cellDegrees))
}

// getCell wraps column around the antimeridian.
func getCell(row, column int) int {
	return row*columnCount + (column+columnCount)%columnCount
}
