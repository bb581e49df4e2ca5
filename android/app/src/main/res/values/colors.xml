<resources>
    <color name="band">#92DDF6</color>
    <color name="ink">#003A60</color>
    <color name="action">#D91A48</color>
</resources>
